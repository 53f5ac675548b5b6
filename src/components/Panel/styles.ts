import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  panel: {...surfaces.panel, padding: spacing.md + 2, gap: spacing.sm},
  title: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingBottom: 2,
    marginBottom: 2,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
});
