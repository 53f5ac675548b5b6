import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';

export const styles = StyleSheet.create({
  suspensionTile: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    backgroundColor: colors.suspensionTile,
  },
});
