import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: spacing.s,
    justifyContent: 'space-between',
  },
});
