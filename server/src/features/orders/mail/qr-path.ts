import QRCode from 'qrcode';

/** The dark modules of a QR code as an SVG path, one unit each, with the blank margin that scanners need. */
export function qrPath(text: string): { side: number; path: string } {
  const { size, data } = QRCode.create(text, { errorCorrectionLevel: 'Q' }).modules;
  const margin = 4;
  const runs = Array.from({ length: size }, (_, y) =>
    [
      ...data
        .subarray(y * size, (y + 1) * size)
        .join('')
        .matchAll(/1+/g),
    ].map(({ 0: { length }, index }) => `M${index + margin} ${y + margin}h${length}v1h-${length}z`),
  );
  return { side: size + 2 * margin, path: runs.flat().join('') };
}
