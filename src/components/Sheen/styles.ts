import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
