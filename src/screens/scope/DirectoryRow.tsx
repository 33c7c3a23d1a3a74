import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/metrics';
import { useIsNarrowLayout, useIsStackedLayout } from '../../theme/useLayout';
import type { ScopeState } from '../../vault/scope';
import type { DirectoryRowData } from './directoryRows';

interface DirectoryRowProps extends DirectoryRowData {
  scopeState: ScopeState;
  onToggle: () => void;
  onToggleExpanded: () => void;
}

const CHECKED_STATES = {
  included: true,
  excluded: false,
  mixed: 'mixed',
} as const;
const INDENT_WIDTH = 24;
/** Deeper directories are not indented further, so that their names still fit. */
const MAX_INDENT_DEPTH = 3;

export function DirectoryRow({
  node,
  depth,
  isExpanded,
  scopeState,
  onToggle,
  onToggleExpanded,
}: DirectoryRowProps) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const isNarrow = useIsNarrowLayout();
  const isRoot = node.path === '';
  const name = isRoot ? t('setup.scope.wholeVault') : node.name;
  const countLabel = t('setup.scope.noteCount', { count: node.noteCount });
  const indent = Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={CHECKED_STATES[scopeState]}
        aria-label={name}
        accessibilityHint={countLabel}
        onPress={onToggle}
        style={[styles.checkbox, { paddingLeft: spacing.lg + indent }]}
      >
        <Checkbox checked={CHECKED_STATES[scopeState]} />
        {!isNarrow && (
          <Icon name={isRoot ? 'directoryOpen' : 'directory'} size={20} />
        )}
        <View style={[styles.text, !isStacked && styles.textRow]}>
          <AppText
            variant={isRoot ? 'bodyStrong' : 'body'}
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {countLabel}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.disclosure}>
        {!isRoot && node.children.length > 0 && (
          <IconButton
            icon={isExpanded ? 'chevronDown' : 'chevronRight'}
            label={t(`setup.scope.${isExpanded ? 'collapse' : 'expand'}`, {
              name,
            })}
            color="outline"
            size={18}
            onPress={onToggleExpanded}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, columnGap: spacing.sm },
  textRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1 },
  disclosure: { width: sizes.touchTarget },
});
