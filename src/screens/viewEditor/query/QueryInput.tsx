import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MAXIMUM_QUERY_LENGTH } from '../../../core/query/queryLimits';
import { radius, spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';
import { createStyleHook, usePalette } from '../../../theme/usePalette';

const FONT_SIZE = 14;
/** iOS does not centre an input's text in its line, so more leading would misalign the numbers. */
const LINE_HEIGHT = 22;
const MINIMUM_LINE_COUNT = 4;
/** The advance of the monospace font, at 100% text size. */
const DIGIT_WIDTH = FONT_SIZE * 0.6;

interface QueryInputProps {
  query: string;
  errorLineNumbers: number[];
  onChange: (query: string) => void;
}

/**
 * A text input cannot style its lines. An invisible copy of the text lies behind
 * it and wraps the same way, which positions each line number and highlight.
 */
export function QueryInput({
  query,
  errorLineNumbers,
  onChange,
}: QueryInputProps) {
  const { t } = useTranslation();
  const colors = usePalette();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [textHeight, setTextHeight] = useState(0);
  const lines = query.slice(0, MAXIMUM_QUERY_LENGTH).split('\n');
  const digitCount = String(lines.length).length;
  const gutterWidth =
    Math.ceil(digitCount * DIGIT_WIDTH * fontScale) + spacing.md;
  const minHeight = Math.max(
    textHeight,
    MINIMUM_LINE_COUNT * LINE_HEIGHT * fontScale,
  );
  return (
    <View>
      <View
        aria-hidden
        onLayout={event => setTextHeight(event.nativeEvent.layout.height)}
        style={styles.backdrop}
      >
        {lines.map((line, index) => (
          <View
            key={index}
            style={[
              styles.line,
              errorLineNumbers.includes(index + 1) && styles.errorLine,
            ]}
          >
            <AppText
              variant="code"
              color="onSurfaceVariant"
              style={[styles.lineNumber, { width: gutterWidth }]}
            >
              {index + 1}
            </AppText>
            <AppText
              variant="code"
              textBreakStrategy="simple"
              style={styles.lineCopy}
            >
              {line}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('viewEditor.query.label')}
        placeholder={t('viewEditor.query.placeholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={query}
        onChangeText={onChange}
        multiline
        scrollEnabled={false}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        textBreakStrategy="simple"
        style={[styles.input, { marginLeft: gutterWidth, minHeight }]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: -spacing.sm,
    right: -spacing.sm,
  },
  line: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
  },
  errorLine: { backgroundColor: colors.errorContainer },
  lineNumber: { fontSize: FONT_SIZE, lineHeight: LINE_HEIGHT },
  lineCopy: {
    flex: 1,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    opacity: 0,
  },
  input: {
    ...typography.code,
    zIndex: 1,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    padding: 0,
    paddingTop: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
    color: colors.onSurface,
  },
}));
