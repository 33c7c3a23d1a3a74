import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CodeBlock } from '../../components/CodeBlock';
import { isDraftEmpty } from '../../core/capture/draft';
import {
  selectCapturePreview,
  selectDraft,
} from '../../store/captureSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { DestinationSummary } from '../../components/DestinationSummary';

export function PreviewCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { line, destination } = useAppSelector(selectCapturePreview);
  const isEmpty = isDraftEmpty(useAppSelector(selectDraft));
  return (
    <Card style={styles.card}>
      <DestinationSummary
        destination={destination}
        action={
          <Button
            label={t('capture.preview.change')}
            accessibilityLabel={t('capture.preview.changeLabel')}
            variant="text"
            size="compact"
            onPress={() => navigation.navigate('CaptureDestination')}
          />
        }
      />
      {isEmpty ? (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('capture.preview.hint')}
        </AppText>
      ) : (
        line !== '' && <CodeBlock>{line}</CodeBlock>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
