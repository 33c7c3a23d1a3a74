import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AddWidgetScreen } from '../screens/addWidget/AddWidgetScreen';
import { CaptureDestinationScreen } from '../screens/captureDestination/CaptureDestinationScreen';
import { ImportViewsScreen } from '../screens/importViews/ImportViewsScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ScopeScreen } from '../screens/scope/ScopeScreen';
import { SetupScreen } from '../screens/scope/SetupScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { TaskListScreen } from '../screens/taskList/TaskListScreen';
import { ViewEditorScreen } from '../screens/viewEditor/ViewEditorScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { Phase } from '../store/sessionSlice';
import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * No screen is a native modal: on iOS, the task action sheet, which is mounted
 * outside the navigator, could not be presented above one.
 */
export function RootStack({ phase }: { phase: Phase }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      {phase === 'ready' ? (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="TaskList" component={TaskListScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="ImportViews" component={ImportViewsScreen} />
          <Stack.Screen name="Scope" component={ScopeScreen} />
          <Stack.Screen
            name="CaptureDestination"
            component={CaptureDestinationScreen}
          />
          <Stack.Screen name="AddWidget" component={AddWidgetScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
            }}
          >
            <Stack.Screen name="ViewEditor" component={ViewEditorScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          {phase === 'setup' && (
            <Stack.Screen name="Setup" component={SetupScreen} />
          )}
        </>
      )}
    </Stack.Navigator>
  );
}
