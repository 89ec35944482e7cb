import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';

/** Follows a byte-order mark, a header's `charset`, then the document's own word. Excel's plain CSV has none. */
export function decodeText(bytes: Uint8Array, charset?: string): string {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  });
}
