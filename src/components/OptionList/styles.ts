import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {
    ...surfaces.card,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  selectedRow: {borderColor: colors.text},
  label: {flex: 1},
});
