import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardSlice } from '../../components/CardSlice';
import { useScrollProps } from '../../components/useScrollProps';
import { spacing } from '../../theme/metrics';
import type { DirectoryNode } from '../../vault/scan/directoryTree';
import {
  getScopeState,
  setDirectoryInScope,
  type Scope,
} from '../../vault/scope';
import { DirectoryRow } from './DirectoryRow';
import { findPaths, getDirectoryRows } from './directoryRows';

interface DirectoryTreeProps {
  root: DirectoryNode;
  scope: Scope;
  onChange: (scope: Scope) => void;
  header: ReactNode;
  footer: ReactNode;
}

/** A virtualized list that also scrolls the rest of the form. */
export function DirectoryTree({
  root,
  scope,
  onChange,
  header,
  footer,
}: DirectoryTreeProps) {
  const scrollProps = useScrollProps();
  const [expandedPaths, setExpandedPaths] = useState(() =>
    findPaths(root, path => getScopeState(scope, path) === 'mixed'),
  );
  const rows = getDirectoryRows(root, expandedPaths);
  return (
    <FlatList
      {...scrollProps}
      data={rows}
      keyExtractor={({ node }) => `/${node.path}`}
      initialNumToRender={20}
      removeClippedSubviews={false}
      renderItem={({ item, index }) => {
        const { path } = item.node;
        const scopeState = getScopeState(scope, path);
        return (
          <CardSlice
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            style={[
              styles.slice,
              index === 0 && styles.firstSlice,
              index === rows.length - 1 && styles.lastSlice,
            ]}
          >
            <DirectoryRow
              {...item}
              scopeState={scopeState}
              onToggle={() =>
                onChange(
                  setDirectoryInScope(scope, path, scopeState !== 'included'),
                )
              }
              onToggleExpanded={() =>
                setExpandedPaths(
                  item.isExpanded
                    ? expandedPaths.filter(other => other !== path)
                    : [...expandedPaths, path],
                )
              }
            />
          </CardSlice>
        );
      }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  firstSlice: { paddingTop: 6 },
  lastSlice: { paddingBottom: 6 },
  slice: { paddingHorizontal: 0 },
});
