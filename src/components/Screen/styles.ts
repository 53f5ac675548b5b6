import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {sizes, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', backgroundColor: colors.background},
  content: {flex: 1},
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: {flex: 1},
  accessories: {
    minWidth: sizes.backButtonWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
