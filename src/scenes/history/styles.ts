import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  day: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
