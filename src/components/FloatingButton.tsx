import { StyleSheet } from 'react-native';
import { radius, shadows, spacing } from '../theme/metrics';
import { Button, type ButtonProps } from './Button';

export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radius.tile,
    boxShadow: shadows.floating,
  },
});
