import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  frame: {...surfaces.card, overflow: 'hidden'},
  selection: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.border,
  },
});
