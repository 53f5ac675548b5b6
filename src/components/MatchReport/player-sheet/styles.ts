import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  teamHeading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  dividedRow: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  numberCell: {width: '20%'},
  cell: {flex: 1, paddingLeft: spacing.xs, alignItems: 'center'},
  time: {maxWidth: '100%', alignItems: 'center'},
});
