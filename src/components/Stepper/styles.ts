import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  label: {flexGrow: 1, maxWidth: '100%'},
  labelWithError: {flexBasis: 90},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {minWidth: 60, alignItems: 'center'},
});
