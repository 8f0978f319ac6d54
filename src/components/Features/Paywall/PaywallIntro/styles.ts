import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  intro: {flexGrow: 1},
  lightArea: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 64,
  },
  light: {aspectRatio: 1, flex: 1, maxHeight: 230},
  name: {fontSize: 36},
  benefits: {
    alignSelf: 'center',
    gap: spacing.s,
    maxWidth: '100%',
    paddingBottom: spacing.s,
    paddingTop: 16,
  },
  benefit: {alignItems: 'center', flexDirection: 'row', gap: spacing.m},
  benefitText: {flexShrink: 1},
});
