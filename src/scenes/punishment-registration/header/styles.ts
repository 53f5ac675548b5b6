import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  header: {
    alignSelf: 'stretch',
    alignItems: 'center',
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  titles: {flex: 1, paddingLeft: spacing.xs},
  subtitle: {marginTop: -spacing.xs},
  clock: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.clockPanel,
  },
});
