import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.panel,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    borderTopWidth: 1,
    borderColor: colors.subtleRim,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm + 2,
    borderRadius: 3,
    backgroundColor: colors.borderStrong,
  },
  content: {alignSelf: 'center', gap: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingLeft: spacing.xs},
});
