import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { logoColors } from '../theme/colors';

/** The paths are those of `assets/icon/icon.svg`. */
export function AppLogo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={logoColors.background} />
        <G
          fill="none"
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M18 51l14 15 27-33" stroke={logoColors.checkMark} />
          <Path d="M64 50h18M51 66h31" stroke={logoColors.lines} />
        </G>
      </Svg>
    </View>
  );
}
