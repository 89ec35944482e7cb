import { create } from 'qrcode';
import { type ReactNode, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

const quietZone = 4;

function drawing(text: string): { side: number; path: string } {
  const { size, data } = create(text, { errorCorrectionLevel: 'Q' }).modules;
  const squares = Array.from(data, (dark, at) =>
    dark ? `M${(at % size) + quietZone} ${Math.floor(at / size) + quietZone}h1v1h-1z` : '',
  );
  return { side: size + 2 * quietZone, path: squares.join('') };
}

/** Black on white in dark mode too, since not every scanner reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { side, path } = useMemo(() => drawing(text), [text]);
  return (
    <Svg role="img" aria-label={label} width={232} height={232} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} rx={1} fill="#FFFFFF" />
      <Path d={path} fill="#000000" />
    </Svg>
  );
}
