import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { radius, sizes, spacing } from '../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { createStyleHook } from '../theme/usePalette';
import type { HomeTabParamList } from './types';

const TAB_ICONS: Record<keyof HomeTabParamList, IconName> = {
  Views: 'views',
  Capture: 'capture',
  Settings: 'settings',
};

/** iOS has no traits for `tablist` and `tab`. VoiceOver reads a tab bar's buttons as tabs. */
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: { accessibilityRole: 'tabbar' }, tab: 'button' } as const)
    : ({ bar: { role: 'tablist' }, tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...ROLES.bar} collapsable={false} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof HomeTabParamList;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role={ROLES.tab}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (!isSelected) navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon
                  name={TAB_ICONS[name]}
                  color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                />
              </View>
              <AppText
                variant="badge"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: { alignItems: 'center', backgroundColor: colors.surface },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  pill: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
}));
