import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WidgetHero } from '../../components/widget/WidgetHero';
import { WidgetView } from '../../components/widget/WidgetView';
import { addDays } from '../../core/dates/isoDate';
import { parseNote } from '../../core/tasks/parseNote';
import { createTemplateView } from '../../i18n/viewLabels';
import { useAppSelector } from '../../store/hooks';
import { selectTaskContext } from '../../store/taskSelectors';
import { spacing } from '../../theme/metrics';
import { createPreviewModel } from '../../widgets/createPreviewModel';
import { DEFAULT_WIDGET_PREFS } from '../../widgets/widgetPrefs';

/** Fits the header and three rows. */
const WIDGET_HEIGHT = 128;

/** Three Markdown lines above the widget that they produce. */
export function WelcomeHero() {
  const { t } = useTranslation();
  const context = useAppSelector(selectTaskContext);
  const { today } = context;
  const lines = [
    `- [ ] ${t('setup.welcome.samples.rent')} ⏫ 📅 ${addDays(today, -1)}`,
    `- [ ] ${t('setup.welcome.samples.stamps')} 🔼 📅 ${today}`,
    `- [/] ${t('setup.welcome.samples.plants')} 📅 ${today}`,
  ];
  const model = createPreviewModel({
    family: 'medium',
    height: WIDGET_HEIGHT,
    views: [createTemplateView('today'), createTemplateView('thisWeek')],
    tasks: parseNote('Sample.md', lines.join('\n'), context),
    context,
    prefs: DEFAULT_WIDGET_PREFS,
  });
  return (
    <View aria-hidden>
      <WidgetHero>
        <View style={styles.lines}>
          {lines.map(line => (
            <AppText
              key={line}
              variant="code"
              color="onPrimaryContainer"
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.line}
            >
              {line}
            </AppText>
          ))}
        </View>
        <WidgetView model={model} width="100%" height={WIDGET_HEIGHT} />
      </WidgetHero>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: spacing.xs },
  line: { fontSize: 12, lineHeight: 20 },
});
