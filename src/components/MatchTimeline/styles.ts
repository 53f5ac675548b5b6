import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  list: {flex: 1},
  rows: {flexGrow: 1, gap: 6},
  row: {
    ...surfaces.card,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  description: {flex: 1},
  subject: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
