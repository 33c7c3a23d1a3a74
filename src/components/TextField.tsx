import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { radius, sizes, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import { createStyleHook, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** For a field that a `SectionLabel` or its icon already names. */
  isLabelHidden?: boolean;
  /** Monospace, without autocorrection or capitalization. */
  isCode?: boolean;
  isClearable?: boolean;
  /** For a field inside a card or sheet, which has the surface colour itself. */
  isOnSurface?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
}

const BORDER_WIDTH = 2;

export function TextField({
  label,
  isLabelHidden = false,
  isCode = false,
  isClearable = false,
  isOnSurface = false,
  icon,
  hint,
  error,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          isOnSurface && styles.boxOnSurface,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        <View style={styles.body}>
          <TextInput
            aria-label={label}
            autoCapitalize={isCode ? 'none' : 'sentences'}
            autoCorrect={!isCode}
            smartInsertDelete={!isCode}
            placeholderTextColor={colors.onSurfaceVariant}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              !isLabelHidden && styles.labelledInput,
              isCode && styles.codeInput,
            ]}
          />
          {!isLabelHidden && (
            <AppText
              aria-hidden
              variant="caption"
              color="onSurfaceVariant"
              style={styles.label}
            >
              {label}
            </AppText>
          )}
        </View>
        {isClearable && inputProps.value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearField', { label })}
            color="onSurfaceVariant"
            size={18}
            onPress={() => inputProps.onChangeText('')}
            style={styles.clearButton}
          />
        )}
      </View>
      {!!(error ?? hint) && (
        <View style={styles.footer}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <AppText variant="caption" color="onSurfaceVariant">
              {hint}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  boxOnSurface: {
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // The label overlaps the input's top padding, so a tap on it focuses the input.
  body: { flex: 1, flexDirection: 'column-reverse' },
  label: { marginTop: spacing.sm, marginBottom: -26, pointerEvents: 'none' },
  input: {
    minHeight: sizes.touchTarget - BORDER_WIDTH * 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  labelledInput: {
    paddingTop: 27,
    paddingBottom: 10,
    fontFamily: typography.heading.fontFamily,
    fontSize: 17,
  },
  codeInput: {
    fontFamily: typography.code.fontFamily,
    fontSize: 15,
  },
  clearButton: { marginRight: -spacing.md, marginVertical: -BORDER_WIDTH },
  footer: { paddingHorizontal: spacing.sm },
}));
