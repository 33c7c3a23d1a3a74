import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DiscardChangesSheet } from '../../components/sheet/DiscardChangesSheet';
import { resolveDestination } from '../../core/capture/destination';
import type { CaptureSettings } from '../../core/capture/types';
import { formatErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { selectCaptureSettings } from '../../store/settingsSlice';
import { saveCaptureSettings } from '../../store/settingsThunks';
import { spacing } from '../../theme/metrics';
import { DestinationSummary } from '../../components/DestinationSummary';
import { DailyNoteFields } from './DailyNoteFields';
import { InboxFields } from './InboxFields';

const MODES = ['daily', 'inbox'] as const;

export function CaptureDestinationScreen({
  navigation,
}: RootScreenProps<'CaptureDestination'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const savedSettings = useAppSelector(selectCaptureSettings);
  // Only edited values are saved, so another device's other changes stay.
  const [changes, setChanges] = useState<Partial<CaptureSettings>>({});
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>(
    'editing',
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const settings = { ...savedSettings, ...changes };
  const { destination, problem } = resolveDestination(settings, today);

  // After the render in which the discard prompt has been switched off.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [navigation, status]);

  async function saveSettings() {
    setStatus('saving');
    try {
      await dispatch(
        saveCaptureSettings(getModeChanges(changes, settings.mode)),
      ).unwrap();
      setStatus('saved');
    } catch (error) {
      setErrorMessage(formatErrorMessage(error));
      setStatus('editing');
    }
  }

  function changeSettings(change: Partial<CaptureSettings>) {
    setChanges({ ...changes, ...change });
    setErrorMessage(null);
  }

  const Fields = settings.mode === 'daily' ? DailyNoteFields : InboxFields;
  return (
    <Screen
      header={
        <BarHeader
          title={t('capture.destination.title')}
          actions={
            <Button
              label={t('common.save')}
              size="compact"
              isDisabled={problem !== null}
              isLoading={status === 'saving'}
              onPress={() => void saveSettings()}
            />
          }
        />
      }
    >
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <SegmentedControl
        label={t('capture.destination.mode')}
        options={MODES.map(mode => ({
          value: mode,
          label: t(`capture.destination.${mode}`),
        }))}
        value={settings.mode}
        onChange={mode => changeSettings({ mode })}
      />
      <Fields
        settings={settings}
        error={problem && t(`capture.destination.problems.${problem}`)}
        onChange={changeSettings}
      />
      <SectionLabel>
        {t(`capture.destination.example.${settings.mode}`)}
      </SectionLabel>
      <Card style={styles.example}>
        <DestinationSummary destination={destination} />
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`capture.destination.explanation.${settings.mode}`)}
        </AppText>
      </Card>
      <DiscardChangesSheet
        hasChanges={
          status !== 'saved' && !shallowEqual(settings, savedSettings)
        }
      />
    </Screen>
  );
}

/** Leaves out the hidden mode's values, which the form has not validated. */
function getModeChanges(
  { inboxPath, ...dailyChanges }: Partial<CaptureSettings>,
  mode: CaptureSettings['mode'],
): Partial<CaptureSettings> {
  if (mode === 'daily') return dailyChanges;
  return inboxPath === undefined ? { mode } : { mode, inboxPath };
}

const styles = StyleSheet.create({ example: { gap: spacing.md } });
