import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
