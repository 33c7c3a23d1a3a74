import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { CaptureDestination } from '../core/capture/types';
import { formatDestinationDetail } from '../i18n/captureLabels';
import { spacing } from '../theme/metrics';
import { useIsNarrowLayout } from '../theme/useLayout';

interface DestinationSummaryProps {
  /** `null` if the settings name no valid note. */
  destination: CaptureDestination | null;
  action?: ReactNode;
}

export function DestinationSummary({
  destination,
  action,
}: DestinationSummaryProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      {!destination && <IconTile icon="warning" tone="warning" />}
      {destination && !isNarrow && (
        <IconTile icon={destination.dailyDate ? 'dailyNote' : 'inbox'} />
      )}
      <View style={styles.labels}>
        <AppText variant="bodyStrong">
          {destination?.path ?? t('capture.preview.noDestination')}
        </AppText>
        {destination && (
          <AppText variant="caption" color="onSurfaceVariant">
            {formatDestinationDetail(destination)}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
