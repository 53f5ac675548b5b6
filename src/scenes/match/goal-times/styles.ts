import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  area: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  times: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm + 2,
  },
});
