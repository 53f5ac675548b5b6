import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  card: {...surfaces.panel, gap: spacing.sm, padding: spacing.md + 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
  awayName: {textAlign: 'right'},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
