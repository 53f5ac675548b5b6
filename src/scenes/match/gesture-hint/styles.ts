import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.cautionRim,
    backgroundColor: colors.cautionSurface,
  },
  link: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
});
