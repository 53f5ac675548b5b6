import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  area: {flex: 1, gap: spacing.sm},
  content: {flexGrow: 1, gap: spacing.sm},
});
