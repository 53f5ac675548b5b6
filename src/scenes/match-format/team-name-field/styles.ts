import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {sizes, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';
import {textVariants} from 'theme/typography';

export const styles = StyleSheet.create({
  column: {flex: 1, gap: spacing.xs},
  field: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
  invalidField: {borderColor: colors.danger},
  input: {
    ...textVariants.strong,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
  },
});
