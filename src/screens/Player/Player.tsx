import {ScrollView, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionBar} from '../../components/Features/Player/ActionBar';
import {FullScreenButton} from '../../components/Features/Player/FullScreenButton';
import {Light} from '../../components/Features/Player/Light';
import {PlayerControls} from '../../components/Features/Player/PlayerControls';
import {PlayerErrorNotice} from '../../components/Features/Player/PlayerErrorNotice';
import {PlayerHeader} from '../../components/Features/Player/PlayerHeader';
import {StorageNotice} from '../../components/Features/Storage/StorageNotice';
import {Backdrop} from '../../components/layout/Backdrop';
import {useInactivityDimming} from '../../hooks/useInactivityDimming';
import {styles} from './styles';

export function Player() {
  const insets = useSafeAreaInsets();
  const {dimStyle, restoreOpacity} = useInactivityDimming();

  /** Declines to handle the touch, so it still reaches the control under it. */
  function observeTouch() {
    restoreOpacity();
    return false;
  }

  return (
    <View
      testID="player"
      onStartShouldSetResponderCapture={observeTouch}
      style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <Animated.View style={[StyleSheet.absoluteFill, dimStyle]}>
        <Backdrop hasStars />
      </Animated.View>
      <View style={styles.lightArea}>
        <Light unlitStyle={dimStyle} />
        <Animated.View
          style={[styles.lightOverlay, {top: insets.top}, dimStyle]}>
          <PlayerHeader />
          <FullScreenButton />
        </Animated.View>
      </View>
      <Animated.View testID="controls" style={[styles.controls, dimStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.scrollContent}>
          <PlayerErrorNotice />
          <StorageNotice />
          <PlayerControls />
        </ScrollView>
        <View style={styles.footer}>
          <ActionBar />
        </View>
      </Animated.View>
    </View>
  );
}
