import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';

export const styles = StyleSheet.create({
  controls: {flex: 1, flexDirection: 'row', gap: 6},
  timeoutSymbol: {
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  availableDot: {backgroundColor: colors.success, borderColor: colors.success},
});
