import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

export const styles = StyleSheet.create({
  // Ends where the body of the largest light ends. Only the faint halo reaches behind the controls.
  reservedArea: {aspectRatio: 1 / 0.8, pointerEvents: 'none', width: '100%'},
  maxBounds: {
    alignItems: 'center',
    aspectRatio: 1,
    justifyContent: 'center',
    position: 'absolute',
    width: '100%',
  },
  bounds: {alignItems: 'center', aspectRatio: 1, justifyContent: 'center'},
  unlitDisc: {
    aspectRatio: 1,
    backgroundColor: colors.surface,
    borderRadius: 999,
    borderWidth: 1,
    width: '62%',
  },
});
