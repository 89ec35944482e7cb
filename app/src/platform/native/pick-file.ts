import { pdfHeaderBytes } from '@coulisses/contract/uploads';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedDocument } from './picked-file';

/** Any file by default: phones disagree on the media type of a CSV or a feed, and would grey it out. */
export async function pickFile(type = '*/*'): Promise<PickedDocument | undefined> {
  const asset = (await getDocumentAsync({ type, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  const handle = file.open(FileMode.ReadOnly);
  const head = await handle.readBytes(pdfHeaderBytes).finally(() => handle.close());
  const part = { uri: asset.uri, name: 'file', type: asset.mimeType ?? 'application/octet-stream' };
  return { name: asset.name, size: file.size, head, part };
}
