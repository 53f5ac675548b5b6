import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {getFittingFontSize} from 'theme/typography';

/** The part of Nunito's line box above and below a digit that is trimmed, in em. */
const LINE_BOX_TRIM = 0.24;

interface Props {
  /** Digits and colons. */
  text: string;
  color: string;
  maxSize: number;
  maxWidth: number;
  testID?: string;
}

/** A clock or score that sizes to its panel instead of the system font size. */
export function DisplayNumber({
  text,
  color,
  maxSize,
  maxWidth,
  testID,
}: Props): ReactElement {
  const size = Math.min(maxSize, getFittingFontSize(text, maxWidth));
  return (
    <Text
      testID={testID}
      variant="numeral"
      color={color}
      size={size}
      allowFontScaling={false}
      isCentered
      style={{marginVertical: -size * LINE_BOX_TRIM}}>
      {text}
    </Text>
  );
}
