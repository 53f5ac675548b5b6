import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {useMatchSelector} from 'data/redux/hooks';
import {useClockText} from 'hooks/useClockText';
import {getClockPhase} from 'rules/clock';
import {clockColors} from 'theme/colors';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

/** The match clock in the header of another screen. Screen readers skip its ticking. */
export function ClockReadout({size}: {size: number}): ReactElement {
  const clockText = useClockText();
  const phase = useMatchSelector(getClockPhase);
  return (
    <Text
      testID="header-clock-text"
      aria-hidden
      variant="numeral"
      size={size}
      color={clockColors[phase]}
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
      {clockText}
    </Text>
  );
}
