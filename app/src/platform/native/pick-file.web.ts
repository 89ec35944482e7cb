import { pdfHeaderBytes } from '@coulisses/contract/uploads';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument } from './picked-file';

export async function pickFile(type = '*/*'): Promise<PickedDocument | undefined> {
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  const head = new Uint8Array(await file.slice(0, pdfHeaderBytes).arrayBuffer());
  return { name: file.name, size: file.size, head, part: file };
}
