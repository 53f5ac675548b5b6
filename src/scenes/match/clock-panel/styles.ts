import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  glow: {borderRadius: radii.large},
  panel: {
    borderRadius: radii.large,
    borderWidth: 1,
    backgroundColor: colors.clockPanel,
    overflow: 'hidden',
  },
  digits: {flex: 1, justifyContent: 'center'},
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wheel: {position: 'absolute'},
});
