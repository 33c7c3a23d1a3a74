import { Fragment, type ComponentProps } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import type { CaptureToken } from '../../core/capture/types';
import { TONE_COLORS } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { TOKEN_STYLES } from './tokenStyles';

interface HighlightedInputProps extends ComponentProps<typeof TextInput> {
  value: string;
  tokens: readonly CaptureToken[];
  /** Limits the height and scrolls inside, for a value without tokens. */
  isClamped: boolean;
}

const CLAMPED_LINE_COUNT = 5;
/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

/**
 * A growing field over an invisible copy of its text, which sets the height and
 * draws the highlights. The field draws the text itself, so typing, input
 * methods and selection stay native.
 */
export function HighlightedInput({
  tokens,
  isClamped,
  ...inputProps
}: HighlightedInputProps) {
  const colors = usePalette();
  const styles = useStyles();
  const { value, placeholder } = inputProps;
  return (
    <View>
      <Text
        aria-hidden
        numberOfLines={isClamped ? CLAMPED_LINE_COUNT : undefined}
        textBreakStrategy="simple"
        style={[styles.text, styles.backdrop]}
      >
        {tokens.map(({ kind, startIndex, endIndex }, index) => {
          const { container } = TONE_COLORS[TOKEN_STYLES[kind].tone];
          return (
            <Fragment key={startIndex}>
              {value.slice(tokens[index - 1]?.endIndex, startIndex)}
              <Text style={{ backgroundColor: colors[container] }}>
                {value.slice(startIndex, endIndex)}
              </Text>
            </Fragment>
          );
        })}
        {value ? value.slice(tokens.at(-1)?.endIndex) : placeholder}
        {ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        multiline
        placeholderTextColor={colors.onSurfaceVariant}
        scrollEnabled={isClamped}
        textBreakStrategy="simple"
        {...inputProps}
        style={[StyleSheet.absoluteFill, styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  text: {
    paddingHorizontal: 0,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 19,
    // iOS does not centre an input's text in its line, so the leading stays small.
    lineHeight: 26,
  },
  // Only an alpha of 0 hides an emoji, and Android treats `transparent` as unset.
  backdrop: { minHeight: 56, color: `${colors.surface}00` },
  input: {
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
  },
}));
