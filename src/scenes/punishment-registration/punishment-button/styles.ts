import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';

export const styles = StyleSheet.create({
  column: {flex: 1, gap: spacing.xs},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: 1,
    overflow: 'hidden',
  },
  symbol: {justifyContent: 'center'},
  symbolText: {marginVertical: -spacing.lg},
  marks: {height: 24, flexDirection: 'row', justifyContent: 'center', gap: 2},
  mark: {
    width: 24,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
  badgeArea: {height: 22, alignItems: 'center'},
  badge: {
    flex: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm - 1,
    borderRadius: 11,
    backgroundColor: colors.caution,
  },
});
