import { StyleSheet, View } from 'react-native';
import { darkColors } from '../../theme/colors';
import { ICONS } from '../../theme/icons';
import { radius } from '../../theme/metrics';
import type { LockScreenModel } from '../../widgets/WidgetModel';
import { TapTarget } from './TapTarget';
import { WidgetText } from './WidgetText';

// The lock screen draws light content over the wallpaper in both appearances.
const FOREGROUND = darkColors.onSurface;

function InlineContent({ model }: { model: LockScreenModel }) {
  const Glyph = ICONS[model.icon ?? 'complete'];
  return (
    <View style={styles.line}>
      <View>
        <Glyph size={15} color={FOREGROUND} />
      </View>
      <WidgetText size={14} font="semibold" style={styles.text}>
        {model.inlineText}
      </WidgetText>
    </View>
  );
}

function CircularContent({ model }: { model: LockScreenModel }) {
  const Glyph = model.icon && ICONS[model.icon];
  return (
    <View style={styles.disc}>
      {Glyph ? (
        <Glyph size={26} color={FOREGROUND} />
      ) : (
        <>
          <WidgetText size={22} font="bold" style={styles.text}>
            {model.countLabel}
          </WidgetText>
          <WidgetText
            size={10}
            font="semibold"
            style={[styles.text, styles.countCaption]}
          >
            {model.countCaption}
          </WidgetText>
        </>
      )}
    </View>
  );
}

function RectangularContent({ model }: { model: LockScreenModel }) {
  return (
    <>
      <WidgetText size={15} font="bold" numberOfLines={2} style={styles.text}>
        {model.title}
      </WidgetText>
      {model.taskTexts.map((text, index) => (
        <View key={index} style={styles.line}>
          <View style={styles.bullet} />
          <WidgetText size={14} style={styles.text}>
            {text}
          </WidgetText>
        </View>
      ))}
    </>
  );
}

const CONTENT_BY_FAMILY = {
  inline: InlineContent,
  circular: CircularContent,
  rectangular: RectangularContent,
};

export function LockScreenView({ model }: { model: LockScreenModel }) {
  const Content = CONTENT_BY_FAMILY[model.family];
  return (
    <TapTarget
      tap={{ kind: 'link', url: model.url }}
      aria-label={model.accessibilityLabel}
      style={styles.widget}
    >
      <Content model={model} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  widget: { flex: 1, justifyContent: 'center' },
  text: { color: FOREGROUND },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bullet: {
    width: 11,
    height: 11,
    borderWidth: 1.2,
    borderRadius: radius.pill,
    borderColor: FOREGROUND,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: darkColors.primaryContainer,
  },
  countCaption: { marginTop: -4, textTransform: 'uppercase' },
});
