import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { DiscardChangesSheet } from '../../components/sheet/DiscardChangesSheet';
import { TextField } from '../../components/TextField';
import type { View } from '../../core/views/types';
import { noticeShown } from '../../store/feedbackSlice';
import { useAppDispatch } from '../../store/hooks';
import { deleteView, saveView } from '../../store/settingsThunks';
import { useIsWideLayout } from '../../theme/useLayout';
import { DeleteViewSheet } from '../../components/view/DeleteViewSheet';
import { DefinitionForm } from './DefinitionForm';
import { FormWithPreview } from './FormWithPreview';
import { useViewDraft } from './useViewDraft';

interface ViewEditorProps {
  initialView: View;
  isNew: boolean;
}

export function ViewEditor({ initialView, isNew }: ViewEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const draft = useViewDraft(initialView);
  const nameInput = useRef<ComponentRef<typeof TextInput>>(null);
  const [status, setStatus] = useState<
    'editing' | 'saving' | 'saved' | 'deleted'
  >('editing');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const name = draft.view.name.trim();
  const isFinished = status === 'saved' || status === 'deleted';

  // In an effect, so that the discard prompt is disabled first.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
    // The task list of a deleted view can lie below this screen.
    if (status === 'deleted') navigation.dispatch(StackActions.popToTop());
  }, [navigation, status]);

  async function saveDraft() {
    setHasSubmitted(true);
    if (name === '') return nameInput.current?.focus();
    setStatus('saving');
    const action = await dispatch(
      saveView({ ...draft.view, name, query: draft.view.query.trim() || null }),
    );
    if (saveView.fulfilled.match(action)) return setStatus('saved');
    dispatch(noticeShown(action.error));
    setStatus('editing');
  }

  async function deleteStoredView() {
    const action = await dispatch(deleteView(initialView.id));
    if (deleteView.fulfilled.match(action)) setStatus('deleted');
  }

  return (
    <Screen
      isScrollable={false}
      isWide={isWide}
      header={
        <BarHeader
          title={t(isNew ? 'viewEditor.newTitle' : 'viewEditor.editTitle')}
          leadingIcon="close"
          leadingLabel={t('common.cancel')}
          iconActions={
            !isNew && (
              <IconButton
                icon="delete"
                label={t('viewList.options.delete')}
                color="onSurfaceVariant"
                size={22}
                onPress={() => setIsDeleteOpen(true)}
              />
            )
          }
          actions={
            <Button
              label={t('common.save')}
              size="compact"
              isDisabled={!draft.isValid}
              isLoading={status !== 'editing'}
              onPress={() => void saveDraft()}
            />
          }
        />
      }
    >
      <FormWithPreview result={draft.previewResult} isWide={isWide}>
        <TextField
          ref={nameInput}
          label={t('viewEditor.name')}
          value={draft.view.name}
          onChangeText={draft.setName}
          error={
            hasSubmitted && name === '' ? t('viewEditor.nameRequired') : null
          }
          returnKeyType="done"
        />
        <DefinitionForm draft={draft} />
      </FormWithPreview>
      <DeleteViewSheet
        view={isDeleteOpen ? initialView : null}
        onClose={() => setIsDeleteOpen(false)}
        onConfirm={() => void deleteStoredView()}
      />
      <DiscardChangesSheet hasChanges={draft.hasChanges && !isFinished} />
    </Screen>
  );
}
