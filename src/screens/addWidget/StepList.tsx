import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { radius, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/usePalette';

const NUMBER_SIZE = 28;

export function StepList({ steps }: { steps: readonly string[] }) {
  const styles = useStyles();
  const size = NUMBER_SIZE * useWindowDimensions().fontScale;
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.number, { width: size, height: size }]}>
            <AppText variant="label" color="onPrimaryContainer">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="secondary" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, paddingTop: 3 },
}));
