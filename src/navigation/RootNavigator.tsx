import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';
import { TaskActionsProvider } from '../components/task/TaskActionsProvider';
import { LaunchScreen } from '../screens/welcome/LaunchScreen';
import { useAppSelector } from '../store/hooks';
import { selectPhase } from '../store/sessionSlice';
import { useIsDark, usePalette } from '../theme/usePalette';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './types';
import { useIncomingLinks } from './useIncomingLinks';

export function RootNavigator() {
  const colors = usePalette();
  const isDark = useIsDark();
  const phase = useAppSelector(selectPhase);
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isHomeMounted, setIsHomeMounted] = useState(false);
  useIncomingLinks(navigation, isHomeMounted && phase === 'ready');

  if (phase === 'loading') {
    return <LaunchScreen />;
  }

  function updateIsHomeMounted() {
    setIsHomeMounted(navigation.getRootState()?.routes[0]?.name === 'Home');
  }

  return (
    <NavigationContainer
      ref={navigation}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      onReady={updateIsHomeMounted}
      onStateChange={updateIsHomeMounted}
    >
      <TaskActionsProvider>
        <RootStack phase={phase} />
      </TaskActionsProvider>
    </NavigationContainer>
  );
}
