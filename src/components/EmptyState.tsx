import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={action ? 72 : 52} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        {!!message && (
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            style={styles.centered}
          >
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  text: { gap: 6, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  action: { width: '100%', maxWidth: 320, marginTop: spacing.xs },
});
