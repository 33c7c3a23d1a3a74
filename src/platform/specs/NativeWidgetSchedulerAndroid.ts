import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Updates all widgets at or shortly after `time`, in milliseconds since the
   * epoch. Replaces the previously scheduled update.
   */
  scheduleUpdate(time: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetSchedulerAndroid');
