import {StyleSheet} from 'react-native';

import {sizes} from 'theme/metrics';

export const styles = StyleSheet.create({
  button: {
    width: sizes.backButtonWidth,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
