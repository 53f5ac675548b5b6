import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';

export const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, borderRadius: 2.5, backgroundColor: colors.cardRaised},
});
