import type { DirectoryNode } from '../../vault/scan/directoryTree';

export interface DirectoryRowData {
  node: DirectoryNode;
  /** 0 for the root and for its children, which are always listed. */
  depth: number;
  isExpanded: boolean;
}

/** The root and its visible descendants, in display order. */
export function getDirectoryRows(
  root: DirectoryNode,
  expandedPaths: readonly string[],
): DirectoryRowData[] {
  function getRows(node: DirectoryNode, depth: number): DirectoryRowData[] {
    const isExpanded = expandedPaths.includes(node.path);
    const children = isExpanded ? node.children : [];
    return [
      { node, depth, isExpanded },
      ...children.flatMap(child => getRows(child, depth + 1)),
    ];
  }
  return [
    { node: root, depth: 0, isExpanded: true },
    ...root.children.flatMap(child => getRows(child, 0)),
  ];
}

/** The paths of `node` and its descendants that satisfy `predicate`, from the top down. */
export function findPaths(
  node: DirectoryNode,
  predicate: (path: string) => boolean,
): string[] {
  return predicate(node.path)
    ? [
        node.path,
        ...node.children.flatMap(child => findPaths(child, predicate)),
      ]
    : [];
}
