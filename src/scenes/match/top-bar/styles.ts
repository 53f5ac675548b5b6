import {StyleSheet} from 'react-native';

import {sizes, spacing} from 'theme/metrics';

export const PERIOD_TILE_SIZE = {width: 64, height: 40};

export const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  period: {
    ...PERIOD_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  status: {flex: 1, alignItems: 'flex-start', paddingLeft: spacing.sm},
  periodName: {maxHeight: sizes.compactTouchTarget},
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
});
