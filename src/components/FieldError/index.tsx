import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {colors} from 'theme/colors';

export function FieldError({message}: {message: string}): ReactElement {
  return (
    <Text
      testID="field-error"
      role="alert"
      aria-live="polite"
      variant="caption"
      color={colors.danger}>
      {message}
    </Text>
  );
}
