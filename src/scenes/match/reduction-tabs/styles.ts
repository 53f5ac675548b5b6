import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  stack: {position: 'absolute', pointerEvents: 'none'},
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 3,
    borderRadius: radii.panel - 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.darkTab,
  },
  overflowBadge: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.darkTab,
  },
});
