import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';

export const styles = StyleSheet.create({
  track: {
    alignItems: 'flex-start',
    backgroundColor: colors.track,
    borderRadius: 16,
    padding: 3,
    width: 52,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accentTrack},
  thumb: {
    backgroundColor: colors.text,
    borderRadius: 13,
    height: 26,
    width: 26,
  },
});
