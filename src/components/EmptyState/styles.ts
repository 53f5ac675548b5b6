import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  action: {alignSelf: 'stretch', marginTop: spacing.sm},
});
