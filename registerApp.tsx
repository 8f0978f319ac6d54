import {AppRegistry, Platform} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import type {AppPlatform} from './src/context/PlatformContext';
import {createAppStore, type AppStore} from './src/redux/store';
import {checkDeadlines} from './src/redux/thunks/deadlines';
import {launchApp} from './src/redux/thunks/lifecycle';
import {synchronizeLog} from './src/redux/thunks/sleepLog';

/** Starts the store at once, because a widget or the watch can launch the app with no screen. */
export function registerApp(platform: AppPlatform): AppStore {
  const store = createAppStore(platform.services);
  const launch = store.dispatch(launchApp());

  AppRegistry.registerComponent(appName, () => () => (
    <App store={store} platform={platform} />
  ));
  if (Platform.OS === 'android') {
    // Native code keeps the process alive until this task resolves.
    AppRegistry.registerHeadlessTask('SurfaceCommands', () => async () => {
      await launch;
      store.dispatch(checkDeadlines());
      await store.dispatch(synchronizeLog());
    });
  }
  return store;
}
