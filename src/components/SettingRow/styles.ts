import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {sizes, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    alignItems: 'flex-start',
    backgroundColor: colors.borderStrong,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.text,
  },
});
