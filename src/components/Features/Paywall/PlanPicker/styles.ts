import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  plans: {flexDirection: 'row', gap: spacing.m},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.m,
  },
});
