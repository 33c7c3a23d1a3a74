import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHIP_GAP } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme/metrics';

interface ChipRowProps {
  children: ReactNode;
  removeLabel: string;
  onRemove: () => void;
}

/** The chips of one condition or sort rule, and the button that removes it. */
export function ChipRow({ children, removeLabel, onRemove }: ChipRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.chips}>{children}</View>
      <IconButton
        icon="close"
        label={removeLabel}
        color="onSurfaceVariant"
        size={18}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: CHIP_GAP,
  },
  removeButton: { marginRight: -spacing.md },
});
