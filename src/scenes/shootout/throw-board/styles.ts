import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  teamRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  mark: {
    flex: 1,
    maxWidth: 60,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 30,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  openMark: {borderColor: colors.borderStrong},
  nextMark: {borderColor: colors.text},
  goalMark: {backgroundColor: colors.success},
  missMark: {backgroundColor: colors.accent},
});
