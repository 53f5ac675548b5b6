import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';

export const styles = StyleSheet.create({
  base: {
    flexShrink: 0,
    minWidth: 0,
    color: colors.text,
    includeFontPadding: false,
  },
  centered: {textAlign: 'center'},
  fitted: {flexShrink: 1, maxWidth: '100%'},
});
