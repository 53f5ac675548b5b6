import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  list: {gap: spacing.md},
  line: {paddingHorizontal: spacing.xs},
});
