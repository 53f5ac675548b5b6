import {StyleSheet} from 'react-native';

import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  keypad: {flex: 1, gap: 6},
  row: {flex: 1, flexDirection: 'row', gap: 6},
  key: {
    ...surfaces.card,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
});
