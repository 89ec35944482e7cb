import { pdfHeaderBytes } from '@coulisses/contract/uploads';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedDocument } from './picked-file';

export async function pickDocument(): Promise<PickedDocument | undefined> {
  const type = 'application/pdf';
  const asset = (await getDocumentAsync({ type, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  const handle = file.open(FileMode.ReadOnly);
  const head = await handle.readBytes(pdfHeaderBytes).finally(() => handle.close());
  return { name: asset.name, size: file.size, head, part: { uri: asset.uri, name: 'document.pdf', type } };
}
