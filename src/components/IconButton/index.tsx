import type {ReactElement} from 'react';

import type {Icon} from 'components/icons';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import {styles} from './styles';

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
