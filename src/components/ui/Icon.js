import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS } from '../../constants/iconPaths';
import { color as palette } from '../../constants/tokens';

export function Icon({ name, size = 20, color = palette.text, weight = 1.7 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
