import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TaskRow } from '../../components/task/TaskRow';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import {
  selectCapturePreview,
  selectIsSavingCapture,
  selectJustAddedTasks,
} from '../../store/captureSelectors';
import { saveCapture } from '../../store/captureThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import { CaptureComposer } from './CaptureComposer';
import {
  HeldDraftBanner,
  LinkNoticeBanner,
  ProblemBanner,
  SaveErrorBanner,
  ScopeBanner,
} from './CaptureBanners';
import { PreviewCard } from './PreviewCard';
import { SavedSnackbar } from './SavedSnackbar';
import { useSharedItem } from './useSharedItem';

export function CaptureScreen() {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  useSharedItem();
  return (
    <Screen
      header={
        <TitleHeader
          title={t('capture.title')}
          actions={
            // The keyboard covers the button below the preview.
            isKeyboardVisible && (
              <SaveButton
                label={t('common.save')}
                size="compact"
                style={styles.headerButton}
              />
            )
          }
        />
      }
      overlay={
        <>
          <SaveErrorBanner />
          <SavedSnackbar />
        </>
      }
    >
      <LinkNoticeBanner />
      <CaptureComposer />
      <ProblemBanner />
      <SectionLabel>{t('capture.preview.title')}</SectionLabel>
      <PreviewCard />
      <ScopeBanner />
      <SaveButton label={t('capture.save')} />
      <HeldDraftBanner />
      <JustAddedList />
    </Screen>
  );
}

function SaveButton(props: Pick<ButtonProps, 'label' | 'size' | 'style'>) {
  const dispatch = useAppDispatch();
  const hasProblem = useAppSelector(
    state => selectCapturePreview(state).problem !== null,
  );
  return (
    <Button
      {...props}
      isDisabled={hasProblem}
      isLoading={useAppSelector(selectIsSavingCapture)}
      onPress={() => void dispatch(saveCapture({}))}
    />
  );
}

function JustAddedList() {
  const { t } = useTranslation();
  const tasks = useAppSelector(selectJustAddedTasks);
  if (tasks.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('capture.justAdded')}</SectionLabel>
      <ListCard>
        {tasks.map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  headerButton: { alignSelf: 'flex-end', marginRight: spacing.sm },
});
