import {StyleSheet} from 'react-native';

import {radii, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  tile: {
    ...surfaces.team,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.button + 2,
  },
  score: {justifyContent: 'center'},
});
