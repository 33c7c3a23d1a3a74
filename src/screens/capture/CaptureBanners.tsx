import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { truncateTitle } from '../../components/task/truncateTitle';
import { EMPTY_DRAFT } from '../../core/capture/draft';
import { formatCaptureProblem } from '../../i18n/captureLabels';
import { updateDrafts } from '../../store/captureDraftThunks';
import {
  selectCaptureError,
  selectCapturePreview,
  selectHeldDraft,
  selectOutOfScopeDirectory,
} from '../../store/captureSelectors';
import { draftChanged, draftSwitched } from '../../store/captureSlice';
import { saveCapture } from '../../store/captureThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { includeDirectory } from '../../store/settingsThunks';
import { radius, shadows } from '../../theme/metrics';
import { useCaptureRoute } from './useCaptureRoute';

export function LinkNoticeBanner() {
  const { t } = useTranslation();
  const { params, navigation } = useCaptureRoute();
  if (params?.notice !== 'mail_permission_denied') return null;
  return (
    <Banner
      tone="warning"
      icon="mail"
      message={t('capture.notices.mailPermissionDenied')}
      action={{
        label: t('common.dismiss'),
        onPress: () => navigation.replaceParams({}),
      }}
    />
  );
}

export function ProblemBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => selectCapturePreview(state).problem);
  const message = formatCaptureProblem(problem);
  if (message === null) return null;
  const clearAction = {
    label: t('capture.notices.clear'),
    onPress: () => dispatch(updateDrafts(draftChanged(EMPTY_DRAFT))),
  };
  return (
    <Banner
      tone="error"
      message={message}
      action={problem === 'too_long' ? clearAction : undefined}
    />
  );
}

/** Floats above the keyboard, so that it is seen wherever the screen is scrolled. */
export function SaveErrorBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const error = useAppSelector(selectCaptureError);
  if (!error) return null;
  const missingDirectory =
    error.code === 'directory_not_found' ? error.path : undefined;
  return (
    <View style={styles.floating}>
      <Banner
        tone="error"
        message={error.message}
        action={{
          label: t(
            missingDirectory
              ? 'capture.notices.createDirectory'
              : 'common.retry',
          ),
          onPress: () => void dispatch(saveCapture({ missingDirectory })),
        }}
      />
    </View>
  );
}

export function ScopeBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const directory = useAppSelector(selectOutOfScopeDirectory);
  if (directory === null) return null;
  return (
    <Banner
      tone="warning"
      message={
        directory === ''
          ? t('capture.notices.rootOutOfScope')
          : t('capture.notices.outOfScope', { directory })
      }
      action={{
        label: t('capture.notices.include'),
        onPress: () => void dispatch(includeDirectory(directory)),
      }}
    />
  );
}

export function HeldDraftBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectHeldDraft);
  if (!draft) return null;
  const text = truncateTitle(draft.link?.title ?? draft.text.trim());
  return (
    <Banner
      tone="primary"
      icon="capture"
      message={t('capture.notices.heldDraft', { text })}
      action={{
        label: t('capture.notices.switchDraft'),
        onPress: () => dispatch(updateDrafts(draftSwitched())),
      }}
    />
  );
}

const styles = StyleSheet.create({
  floating: { borderRadius: radius.tile, boxShadow: shadows.floating },
});
