import {StyleSheet} from 'react-native';

import {applyOpacity, colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.background},
  modal: {margin: 0, alignItems: 'center', justifyContent: 'flex-end'},
  dialog: {
    ...surfaces.panel,
    gap: spacing.lg,
    padding: spacing.lg + 2,
    borderRadius: radii.large,
    borderColor: colors.subtleRim,
    boxShadow: `0 0 24px ${applyOpacity(colors.accent, 0.25)}`,
  },
  content: {gap: spacing.sm},

  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
