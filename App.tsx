import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastHost} from './src/components/layout/ToastHost';
import {GlowProvider} from './src/context/GlowContext';
import {PlatformContext, type AppPlatform} from './src/context/PlatformContext';
import {AppNavigator} from './src/navigation/AppNavigator';
import {useAppSelector} from './src/redux/hooks';
import {selectIsLaunched} from './src/redux/selectors/app';
import type {AppStore} from './src/redux/store';
import {colors} from './src/theme';

/** The screen stays dark until the cached entitlement is read, so the paywall never flashes for an owner. */
function AppContent() {
  const isLaunched = useAppSelector(selectIsLaunched);
  return (
    isLaunched && (
      <GlowProvider>
        <AppNavigator />
      </GlowProvider>
    )
  );
}

type Props = {store: AppStore; platform: AppPlatform};

export function App({store, platform}: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <Provider store={store}>
        <PlatformContext value={platform}>
          <SafeAreaProvider>
            <ToastHost>
              <AppContent />
            </ToastHost>
          </SafeAreaProvider>
        </PlatformContext>
      </Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {backgroundColor: colors.background, flex: 1},
});
