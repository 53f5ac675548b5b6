import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Icon} from 'components/icons';
import {Sheen} from 'components/Sheen';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {buttonColors, colors, type ButtonVariant} from 'theme/colors';
import {
  MAX_FIXED_LAYOUT_FONT_SCALE,
  MAX_FONT_SCALE,
  sizes,
} from 'theme/metrics';

import {styles} from './styles';

interface Props extends Omit<TouchableProps, 'children'> {
  variant: ButtonVariant;
  icon?: Icon;
  isIconFilled?: boolean;
  isLarge?: boolean;
  /** The taller main action at the bottom of a screen or dialog. */
  isFooter?: boolean;
}

export function ActionButton({
  variant,
  icon: ButtonIcon,
  isIconFilled = false,
  isLarge = false,
  isFooter = false,
  style,
  ...touchableProps
}: Props): ReactElement {
  const {fill, rim, text} = buttonColors[variant];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        isLarge && styles.largeButton,
        isFooter && styles.footerButton,
        {backgroundColor: fill, borderColor: rim},
        style,
      ]}>
      {variant !== 'outline' && variant !== 'card' && <Sheen />}
      {ButtonIcon && (
        <View>
          <ButtonIcon
            size={sizes.icon}
            color={text}
            fill={isIconFilled ? text : colors.transparent}
          />
        </View>
      )}
      <Text
        variant={isLarge ? 'title' : 'strong'}
        color={text}
        maxFontSizeMultiplier={
          isLarge ? MAX_FIXED_LAYOUT_FONT_SCALE : MAX_FONT_SCALE
        }
        isFitted>
        {touchableProps.label}
      </Text>
    </Touchable>
  );
}
