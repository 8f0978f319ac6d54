import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  buttons: {alignItems: 'center', flexDirection: 'row', gap: 10},
  pill: {flex: 1},
  status: {justifyContent: 'center', minHeight: 28},
});
