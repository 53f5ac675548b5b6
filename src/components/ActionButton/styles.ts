import {StyleSheet} from 'react-native';

import {radii, sizes, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    overflow: 'hidden',
  },
  footerButton: {minHeight: 60},
  largeButton: {borderRadius: radii.panel},
});
