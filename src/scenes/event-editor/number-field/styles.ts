import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {fonts} from 'theme/fonts';
import {sizes} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

export const styles = StyleSheet.create({
  input: {
    ...surfaces.card,
    width: 60,
    height: sizes.touchTarget,
    padding: 0,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: fonts.black,
    fontSize: 20,
    textAlign: 'center',
  },
  invalidInput: {borderColor: colors.danger},
});
