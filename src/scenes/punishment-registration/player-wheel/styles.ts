import {StyleSheet} from 'react-native';

import {radii, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  frame: {...surfaces.panel, width: '34%', overflow: 'hidden'},
  selectedText: {flexShrink: 0},
  selection: {
    ...surfaces.team,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.sm - 1,
    borderRadius: radii.button + 2,
  },
});
