import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {colors} from 'theme/colors';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

export function FieldError({message}: {message: string}): ReactElement {
  return (
    <Text
      testID="field-error"
      role="alert"
      aria-live="polite"
      variant="caption"
      color={colors.danger}
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
      {message}
    </Text>
  );
}
