import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  color?: ColorName;
}

/** Its margins assume a parent with the standard gap between cards. */
export function SectionLabel({
  children,
  color = 'onSurfaceVariant',
}: SectionLabelProps) {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color={color}
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.xs + 2,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
