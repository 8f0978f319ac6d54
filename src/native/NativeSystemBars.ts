import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Hides or shows the status bar and, on Android, the navigation bar. */
  setBarsHidden(isHidden: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemBars');
