import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', gap: spacing.sm},
});
