import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {minWidth: 34},
  awayValue: {textAlign: 'right'},
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  divider: {height: 1, backgroundColor: colors.border},
});
