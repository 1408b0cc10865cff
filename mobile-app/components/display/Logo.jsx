import { LinearGradient } from 'expo-linear-gradient';
import { Path, Svg } from 'react-native-svg';

import logo from '../../constants/logo.json';

/** The app icon: a purse whose two clasp beads are two people. */
export function Logo({ size = 64 }) {
  const borderRadius = (size * logo.cornerRadius) / logo.viewBoxSize;
  return (
    <LinearGradient
      aria-hidden
      colors={logo.gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={{ width: size, height: size, borderRadius }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${logo.viewBoxSize} ${logo.viewBoxSize}`}>
        {logo.shapes.map((shape) => (
          <Path key={shape.d} fillRule="evenodd" {...shape} />
        ))}
      </Svg>
    </LinearGradient>
  );
}
