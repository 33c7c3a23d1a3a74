import { View } from 'react-native';
import { createStyleHook } from '../theme/usePalette';
import { Icon } from './Icon';

/** Draws the box only. The row that contains it has the `checkbox` role. */
export function Checkbox({ checked }: { checked: boolean | 'mixed' }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked !== false && styles.filled]}>
      {checked !== false && (
        <Icon
          name={checked === 'mixed' ? 'minus' : 'check'}
          color="onPrimary"
          size={15}
          strokeWidth={3}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 7,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
