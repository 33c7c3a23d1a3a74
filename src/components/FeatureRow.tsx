import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  detail: string;
}

export function FeatureRow({ icon, title, detail }: FeatureRowProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, marginTop: -2 },
});
