import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
  item: {alignItems: 'center', justifyContent: 'center'},
  selection: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
