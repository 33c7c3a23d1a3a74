import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="error" color="error" size={18} />
      <AppText variant="message" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
