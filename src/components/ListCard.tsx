import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardProps {
  children: ReactNode;
  /** Without side padding, for rows inside a sheet. */
  isFlush?: boolean;
}

/** A card with a divider between its direct children. */
export function ListCard({ children, isFlush = false }: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.card, isFlush && styles.flush]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  flush: { paddingHorizontal: 0 },
});
