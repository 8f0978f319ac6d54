import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  body: {
    borderRadius: 999,
    height: '50%',
    left: '25%',
    overflow: 'hidden',
    position: 'absolute',
    top: '25%',
    width: '50%',
  },
});
