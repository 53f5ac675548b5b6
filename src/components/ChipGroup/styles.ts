import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {sizes, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {
    ...surfaces.card,
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm - 2,
  },
  tab: {flexBasis: 0},
  selectedChip: {backgroundColor: colors.accent, borderColor: colors.accentRim},
});
