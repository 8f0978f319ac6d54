import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {useEffect, useState} from 'react';
import {RejectedTapSheet} from '../components/Modals/RejectedTapSheet';
import {ROUTES} from '../constants/routes';
import {useAppDispatch, useAppSelector, useAppStore} from '../redux/hooks';
import {selectHasAccess} from '../redux/selectors/app';
import {selectIsRunning} from '../redux/selectors/playback';
import {setRouteName} from '../redux/slices/appSlice';
import type {RootState} from '../redux/types';
import {About} from '../screens/About';
import {EntryEditor} from '../screens/EntryEditor';
import {FullScreen} from '../screens/FullScreen';
import {Legal} from '../screens/Legal';
import {LogTransfer} from '../screens/LogTransfer';
import {Paywall} from '../screens/Paywall';
import {Player} from '../screens/Player';
import {Settings} from '../screens/Settings';
import {SleepLog} from '../screens/SleepLog';
import {SoothePreset} from '../screens/SoothePreset';
import {Sounds} from '../screens/Sounds';
import {colors} from '../theme';
import type {RootStackParamList} from '../types/navigation';

const Stack = createStackNavigator<RootStackParamList>();

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};
const ROOT_OPTIONS: StackNavigationOptions = {animation: 'fade'};
const FULL_SCREEN_OPTIONS: StackNavigationOptions = {
  animation: 'fade',
  autoHideHomeIndicator: true,
  gestureEnabled: false,
};

function getInitialState(state: RootState) {
  const isFullScreenOpen =
    state.settings.fullScreen &&
    selectIsRunning(state) &&
    selectHasAccess(state);
  return isFullScreenOpen
    ? {routes: [{name: ROUTES.player}, {name: ROUTES.fullScreen}]}
    : undefined;
}

export function AppNavigator() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const hasAccess = useAppSelector(selectHasAccess);
  const [initialState] = useState(() => getInitialState(store.getState()));

  const reportRoute = () =>
    dispatch(setRouteName(navigationRef.getCurrentRoute()?.name ?? null));
  useEffect(() => () => void dispatch(setRouteName(null)), [dispatch]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      initialState={initialState}
      onReady={reportRoute}
      onStateChange={reportRoute}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasAccess ? (
          <>
            <Stack.Screen
              name={ROUTES.player}
              component={Player}
              options={ROOT_OPTIONS}
            />
            <Stack.Screen
              name={ROUTES.fullScreen}
              component={FullScreen}
              options={FULL_SCREEN_OPTIONS}
            />
            <Stack.Screen name={ROUTES.sounds} component={Sounds} />
            <Stack.Screen name={ROUTES.sleepLog} component={SleepLog} />
            <Stack.Screen name={ROUTES.settings} component={Settings} />
            <Stack.Screen name={ROUTES.soothePreset} component={SoothePreset} />
            <Stack.Screen name={ROUTES.about} component={About} />
          </>
        ) : (
          <Stack.Screen
            name={ROUTES.paywall}
            component={Paywall}
            options={ROOT_OPTIONS}
          />
        )}
        {/* The key closes these screens when access changes, since the screen under them is removed. */}
        <Stack.Group navigationKey={String(hasAccess)}>
          <Stack.Screen
            name={ROUTES.entryEditor}
            component={EntryEditor}
            // Each entry gets its own editor, so that no draft is saved over another entry.
            getId={({params}) => params.entry?.id ?? 'new'}
          />
          <Stack.Screen name={ROUTES.logTransfer} component={LogTransfer} />
          <Stack.Screen name={ROUTES.legal} component={Legal} />
        </Stack.Group>
      </Stack.Navigator>
      <RejectedTapSheet />
    </NavigationContainer>
  );
}
