import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../i18n';
import { spacing } from '../theme/metrics';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

/** "Try again" remounts `children`, which resets their state. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenFrame>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="warning"
            tone="warning"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{
              label: t('common.retry'),
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollView>
      </ScreenFrame>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
