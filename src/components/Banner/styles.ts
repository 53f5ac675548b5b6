import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  padded: {paddingVertical: spacing.md - 2},
  caution: {
    backgroundColor: colors.cautionSurface,
    borderColor: colors.cautionRim,
  },
  report: {
    backgroundColor: colors.reportSurface,
    borderColor: colors.reportRim,
  },
  text: {flex: 1, maxHeight: '100%'},
});
