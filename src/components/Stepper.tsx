import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { radius } from '../theme/metrics';
import { createStyleHook } from '../theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the value in the buttons' screen-reader labels. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        size={18}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
        style={styles.button}
      />
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        size={18}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  button: { margin: -4 },
  value: { minWidth: 24, textAlign: 'center' },
}));
