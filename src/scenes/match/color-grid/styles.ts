import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  option: {width: '20%', alignItems: 'center'},
  ring: {
    width: '100%',
    aspectRatio: 1,
    padding: 2,
    borderRadius: radii.large,
    borderWidth: 3,
    borderColor: colors.transparent,
  },
  selectedRing: {borderColor: colors.text},
  swatch: {
    ...surfaces.team,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel - 1,
  },
});
