import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  question: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  teamChoice: {flexGrow: 2},
});
