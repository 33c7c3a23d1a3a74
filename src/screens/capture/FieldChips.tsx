import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, CHIP_GAP } from '../../components/Chip';
import type { CapturePreview } from '../../core/capture/previewCapture';
import type { CaptureToken, TokenKind } from '../../core/capture/types';
import { getCaptureChips, type CaptureChip } from '../../i18n/captureLabels';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { useIsNarrowLayout } from '../../theme/useLayout';
import { TOKEN_STYLES } from './tokenStyles';

export interface PickerTarget {
  kind: TokenKind;
  /** The words that the picked value replaces. Without them it is appended. */
  token?: CaptureToken;
}

interface FieldChipsProps {
  text: string;
  preview: CapturePreview;
  onOpen: (target: PickerTarget) => void;
  onDismiss: (token: CaptureToken) => void;
}

const TOKEN_KINDS = Object.keys(TOKEN_STYLES) as TokenKind[];

/** A chip for each previewed field, and one to add each field that is unset. */
export function FieldChips({
  text,
  preview,
  onOpen,
  onDismiss,
}: FieldChipsProps) {
  const { t } = useTranslation();
  const chips = getCaptureChips(preview, useAppSelector(selectToday));
  // As many labels as fit in one row.
  const labelledKinds = TOKEN_KINDS.slice(0, useIsNarrowLayout() ? 2 : 3);

  function renderChip({ kind, label }: CaptureChip) {
    const token = preview.tokens.find(
      other =>
        other.kind === kind && (kind !== 'tag' || other.value === `#${label}`),
    );
    const name = t(`capture.chips.${kind}`);
    return (
      <Chip
        key={kind + label}
        {...TOKEN_STYLES[kind]}
        label={label}
        accessibilityLabel={t('capture.chips.withValue', {
          name,
          value: label,
        })}
        onPress={() => onOpen({ kind, token })}
        dismissAction={
          token && {
            label: t('capture.chips.keepAsText', {
              words: text.slice(token.startIndex, token.endIndex),
            }),
            onPress: () => onDismiss(token),
          }
        }
      />
    );
  }

  function renderUnsetChip(kind: TokenKind) {
    const name = t(`capture.chips.${kind}`);
    const hasLabel = chips.length === 0 && labelledKinds.includes(kind);
    return (
      <Chip
        key={kind}
        icon={TOKEN_STYLES[kind].icon}
        label={hasLabel ? name : undefined}
        accessibilityLabel={name}
        onPress={() => onOpen({ kind })}
      />
    );
  }

  return (
    <View style={styles.row}>
      {TOKEN_KINDS.flatMap(kind => {
        const kindChips = chips.filter(chip => chip.kind === kind);
        return kindChips.length > 0
          ? kindChips.map(renderChip)
          : renderUnsetChip(kind);
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
});
