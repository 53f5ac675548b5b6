import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Icon} from 'components/icons';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  color?: string;
}

export function IconButton({
  icon: ButtonIcon,
  color = colors.text,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <ButtonIcon size={sizes.icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
