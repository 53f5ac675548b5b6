import {StyleSheet} from 'react-native';

import {radii, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  panel: {...surfaces.team, borderRadius: radii.large},
  centered: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  name: {paddingTop: spacing.xs},
  score: {justifyContent: 'center'},
  colorHint: {marginTop: 'auto', marginBottom: spacing.md + 2, gap: 6},
});
