import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 36, tone = 'primary' }: IconTileProps) {
  const colors = usePalette();
  const { foreground, container } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 3,
          backgroundColor: colors[container],
        },
      ]}
    >
      <Icon name={icon} color={foreground} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
