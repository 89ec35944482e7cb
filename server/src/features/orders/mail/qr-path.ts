import QRCode from 'qrcode';

const bar = (x: number, y: number, length: number): string => `M${x} ${y}h${length}v1h-${length}z`;

/** The dark modules of a QR code as an SVG path, one unit each, with the blank margin that scanners need. */
export function qrPath(text: string): { side: number; path: string } {
  const { size, data } = QRCode.create(text, { errorCorrectionLevel: 'Q' }).modules;
  const margin = 4;
  const runs = Array.from({ length: size }, (_, y) => {
    const row = data.subarray(y * size, (y + 1) * size).join('');
    return [...row.matchAll(/1+/g)].map((run) => bar(run.index + margin, y + margin, run[0].length));
  });
  return { side: size + 2 * margin, path: runs.flat().join('') };
}
