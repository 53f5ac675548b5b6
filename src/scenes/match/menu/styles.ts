import {StyleSheet} from 'react-native';

import {sizes, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  menu: {gap: spacing.md},
  section: {gap: 6},
  sectionTitle: {paddingLeft: spacing.xs},
  items: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  item: {
    ...surfaces.card,
    flexGrow: 1,
    minWidth: '48.9%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
  },
  itemTexts: {flexShrink: 1},
});
