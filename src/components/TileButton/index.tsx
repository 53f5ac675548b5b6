import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors} from 'theme/colors';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

import {styles} from './styles';

interface Props extends TouchableProps {
  /** The visible text under `children`, if it is shorter than `label`. */
  caption?: string;
}

export function TileButton({
  caption,
  children,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.tile, style]}>
      {children}
      <Text
        variant="caption"
        size={12}
        color={colors.text}
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        isFitted>
        {caption ?? touchableProps.label}
      </Text>
    </Touchable>
  );
}
