import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  indicator: {flexGrow: 1, padding: spacing.lg},
});
