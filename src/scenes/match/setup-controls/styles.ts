import {StyleSheet} from 'react-native';

import {spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  tossButton: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
