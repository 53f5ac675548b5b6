import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  names: {flexDirection: 'row', gap: spacing.sm},
});
