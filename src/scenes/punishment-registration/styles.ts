import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';

export const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', backgroundColor: colors.background},
  content: {flex: 1},
  playerInput: {flex: 1, flexDirection: 'row'},
  buttons: {flexDirection: 'row'},
});
