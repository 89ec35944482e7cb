import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const beams = [
  { id: 'amber', colour: '#F2B56B', outline: 'M96 -10 L124 -10 L290 300 L128 300 Z' },
  { id: 'blue', colour: '#7FA8E0', outline: 'M304 -10 L330 -10 L296 300 L150 300 Z' },
];

/** A lit stage seen past the curtain, from the wings that give the app its name. It fills its parent. */
export function Stage(): ReactNode {
  return (
    <>
      <Boards />
      <Curtain />
    </>
  );
}

const layer = { width: '100%', height: '100%', viewBox: '0 0 400 360', style: StyleSheet.absoluteFill };

function Boards(): ReactNode {
  return (
    <Svg {...layer} preserveAspectRatio="xMidYMax slice" aria-hidden>
      <Defs>
        {beams.map(({ id, colour }) => (
          <LinearGradient key={id} id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colour} stopOpacity={0.95} />
            <Stop offset="1" stopColor={colour} stopOpacity={0.08} />
          </LinearGradient>
        ))}
      </Defs>
      <Rect width={400} height={360} fill="#141326" />
      {beams.map(({ id, outline }) => (
        <Path key={id} d={outline} fill={`url(#${id})`} />
      ))}
      <Ellipse cx={212} cy={300} rx={92} ry={15} fill="#C9A372" />
      <Path
        d="M190 302 L214 168 M240 302 L216 168 M194 278 H236 M199 252 H231 M204 226 H226 M208 200 H222"
        stroke="#0B0A14"
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function Curtain(): ReactNode {
  return (
    <Svg {...layer} preserveAspectRatio="none" aria-hidden>
      <Path d="M0 0 H104 C100 110 78 196 44 246 C58 282 62 322 62 360 H0 Z" fill="#A8231B" />
      <Path
        d="M78 0 C76 104 60 190 34 244 C42 284 44 322 43 360 M50 0 C50 100 42 186 22 242 C26 284 25 322 24 360 M22 0 C23 96 20 180 10 240"
        stroke="#7C1712"
        strokeWidth={5}
        fill="none"
      />
      <Path d="M0 232 C16 240 32 243 47 242 L45 251 C30 252 14 249 0 242 Z" fill="#E7B04A" />
    </Svg>
  );
}
