import {createContext, useContext, type ReactElement} from 'react';
import {PixelRatio, Text as NativeText, type TextProps} from 'react-native';

import {MAX_FONT_SCALE} from 'theme/metrics';
import {textVariants, type TextVariant} from 'theme/typography';

import {styles} from './styles';

const MIN_FITTED_FONT_SIZE = 8;

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE);

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  size?: number;
  isCentered?: boolean;
  /** Shrinks the text to fit `numberOfLines`, which defaults to 1. */
  isFitted?: boolean;
}

export function Text({
  variant = 'body',
  color,
  size,
  isCentered = false,
  isFitted = false,
  style,
  ...textProps
}: Props): ReactElement {
  const fontSize = size ?? textVariants[variant].fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      adjustsFontSizeToFit={isFitted}
      minimumFontScale={
        MIN_FITTED_FONT_SIZE / (fontSize * PixelRatio.getFontScale())
      }
      numberOfLines={isFitted ? 1 : undefined}
      {...textProps}
      style={[
        styles.base,
        textVariants[variant],
        color !== undefined && {color},
        size !== undefined && {fontSize},
        isCentered && styles.centered,
        isFitted && styles.fitted,
        style,
      ]}
    />
  );
}
