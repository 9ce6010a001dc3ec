import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in either theme, as some scanners read nothing else. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { border: 4 });
  const squares = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <Svg
      role="img"
      aria-label={label}
      width={220}
      height={220}
      viewBox={`0 0 ${size} ${size}`}
      style={{ alignSelf: 'center' }}
    >
      <Rect width={size} height={size} fill="white" />
      <Path d={squares} fill="black" />
    </Svg>
  );
}
