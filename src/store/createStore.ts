import { combineReducers, configureStore } from '@reduxjs/toolkit';
import type { AppServices } from '../services/AppServices';
import { captureReducer } from './captureSlice';
import { devicePrefsReducer } from './devicePrefsSlice';
import { entitlementReducer } from './entitlementSlice';
import { feedbackReducer } from './feedbackSlice';
import { createRuntime, type ThunkExtra } from './runtime';
import { sessionReducer } from './sessionSlice';
import { settingsReducer } from './settingsSlice';
import { indexLoaded, tasksReducer } from './tasksSlice';

const rootReducer = combineReducers({
  capture: captureReducer,
  devicePrefs: devicePrefsReducer,
  entitlement: entitlementReducer,
  feedback: feedbackReducer,
  session: sessionReducer,
  settings: settingsReducer,
  tasks: tasksReducer,
});

/** The development checks would traverse every task on each action. */
const UNCHECKED_PATHS = ['tasks.index'];

export function createAppStore(services: AppServices) {
  const extraArgument: ThunkExtra = { ...services, runtime: createRuntime() };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: { ignoredPaths: UNCHECKED_PATHS },
        serializableCheck: {
          ignoredActions: [indexLoaded.type],
          ignoredPaths: UNCHECKED_PATHS,
        },
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
