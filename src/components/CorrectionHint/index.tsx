import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

/** Stays under a list of records, so its size is limited to leave the list room. */
export function CorrectionHint(): ReactElement {
  const {t} = useTranslation();
  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
      isCentered>
      {t('event.correctionHint')}
    </Text>
  );
}
