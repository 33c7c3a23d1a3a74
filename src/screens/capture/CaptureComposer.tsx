import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Card } from '../../components/Card';
import {
  editDraftText,
  markLiteral,
  replaceWords,
} from '../../core/capture/draft';
import { findTagSuggestions } from '../../core/capture/tagSuggestions';
import type { CaptureDraft } from '../../core/capture/types';
import { updateDrafts } from '../../store/captureDraftThunks';
import {
  selectCapturePreview,
  selectConfirmedCapture,
  selectDraft,
} from '../../store/captureSelectors';
import { draftChanged } from '../../store/captureSlice';
import { saveCapture } from '../../store/captureThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTags } from '../../store/taskSelectors';
import { spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/usePalette';
import { FieldChips, type PickerTarget } from './FieldChips';
import { FieldPickers } from './FieldPickers';
import { HighlightedInput } from './HighlightedInput';
import { SharedLinkRow } from './SharedLinkRow';
import { SuggestionChips } from './SuggestionChips';

const BORDER_WIDTH = 2;

/** The card with the shared link, the text field and the chips. */
export function CaptureComposer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const preview = useAppSelector(selectCapturePreview);
  const vaultTags = useAppSelector(selectTags);
  const savedCaptureId = useAppSelector(
    state => selectConfirmedCapture(state)?.id,
  );
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [caretIndex, setCaretIndex] = useState(0);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);

  const focusInput = useCallback(() => inputRef.current?.focus(), []);
  useFocusEffect(
    useCallback(() => {
      focusInput();
      return () => inputRef.current?.blur();
    }, [focusInput]),
  );

  useEffect(() => {
    if (savedCaptureId !== undefined) focusInput();
  }, [focusInput, savedCaptureId]);

  function changeDraft(changedDraft: CaptureDraft) {
    dispatch(updateDrafts(draftChanged(changedDraft)));
  }

  const isTooLong = preview.problem === 'too_long';
  const suggestions = isTooLong
    ? null
    : findTagSuggestions(draft.text, caretIndex, vaultTags);

  return (
    <Card style={[styles.card, isFocused && styles.focused]}>
      {draft.link && (
        <SharedLinkRow
          link={draft.link}
          onRemove={() => changeDraft({ ...draft, link: null })}
        />
      )}
      <HighlightedInput
        ref={inputRef}
        aria-label={t('capture.fieldLabel')}
        placeholder={t(
          draft.link ? 'capture.linkPlaceholder' : 'capture.placeholder',
        )}
        value={draft.text}
        tokens={preview.tokens}
        isClamped={isTooLong}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => changeDraft(editDraftText(draft, text))}
        onSelectionChange={event =>
          setCaretIndex(event.nativeEvent.selection.end)
        }
        onSubmitEditing={() => void dispatch(saveCapture({}))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {suggestions ? (
        <SuggestionChips
          tags={suggestions.tags}
          onSelect={tag => {
            changeDraft(replaceWords(draft, suggestions.word, tag));
            setCaretIndex(0);
            focusInput();
          }}
        />
      ) : (
        <FieldChips
          text={draft.text}
          preview={preview}
          onOpen={setPickerTarget}
          onDismiss={token => changeDraft(markLiteral(draft, token))}
        />
      )}
      <FieldPickers
        target={pickerTarget}
        onPick={words =>
          changeDraft(replaceWords(draft, pickerTarget?.token, words))
        }
        onClose={() => setPickerTarget(null)}
        onHidden={focusInput}
      />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
}));
