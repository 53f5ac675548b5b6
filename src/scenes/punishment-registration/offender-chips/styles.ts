import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  section: {gap: 6},
  heading: {paddingLeft: spacing.xs},
  chipArea: {justifyContent: 'center'},
  chips: {gap: 6},
  chip: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
  },
  playerName: {marginRight: 3},
  selectedChip: {borderColor: colors.text},
});
