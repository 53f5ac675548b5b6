import {StyleSheet} from 'react-native';

import {radii, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  column: {flex: 1, gap: spacing.sm},
  header: {
    ...surfaces.team,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button + 2,
  },
  totals: {flexDirection: 'row', justifyContent: 'space-evenly'},
  total: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  entries: {flexGrow: 1, gap: 6},
  entry: {
    ...surfaces.card,
    minHeight: 62,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  offender: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  moment: {flexGrow: 1, alignItems: 'flex-end'},
});
