import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  banners: {flexGrow: 1, gap: spacing.sm},
  nextThrowFirst: {flexDirection: 'column-reverse'},
  row: {flexDirection: 'row', gap: spacing.sm},
  tools: {minHeight: 56, gap: 6},
  punishSymbol: {flexDirection: 'row', alignItems: 'center', gap: 2},
  mainButton: {flex: 1},
});
