import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import type {Side} from 'rules/types';
import {colors} from 'theme/colors';

import {styles} from './styles';
import {useReductionCountdowns} from './useReductionCountdowns';

const TAB_GAP = 3;
const INSET = 5;
const OVERFLOW_BADGE_HEIGHT = 18;

interface Props {
  side: Side;
  isCompact: boolean;
  maxHeight: number;
}

/** Shows the countdowns that end first, and the number of those that do not fit. */
export const ReductionTabs = memo(function ReductionTabs({
  side,
  isCompact,
  maxHeight,
}: Props): ReactElement {
  const {t} = useTranslation();
  const countdowns = useReductionCountdowns(side);

  const tabHeight = isCompact ? 28 : 40;
  const numeralSize = isCompact ? 15 : 18;
  const availableHeight = maxHeight - INSET;
  const fitsAll = countdowns.length * (tabHeight + TAB_GAP) <= availableHeight;
  const visibleCount = fitsAll
    ? countdowns.length
    : Math.max(
        1,
        Math.floor(
          (availableHeight - OVERFLOW_BADGE_HEIGHT) / (tabHeight + TAB_GAP),
        ),
      );
  const hiddenCount = countdowns.length - visibleCount;

  return (
    <View
      style={[
        styles.stack,
        {gap: TAB_GAP, left: INSET, right: INSET, bottom: INSET},
      ]}>
      {hiddenCount > 0 && (
        <View
          testID={`hidden-reductions-${side}`}
          accessible
          aria-label={t('match.moreReductions', {hidden: hiddenCount})}
          style={[styles.overflowBadge, {height: OVERFLOW_BADGE_HEIGHT}]}>
          <Text variant="numeral" size={13} allowFontScaling={false}>
            {`+${hiddenCount}`}
          </Text>
        </View>
      )}
      {countdowns.slice(0, visibleCount).map(countdown => (
        <View
          key={countdown.key}
          testID={`team-reduction-${side}`}
          accessible
          aria-label={countdown.label}
          style={[
            styles.tab,
            {height: tabHeight, paddingHorizontal: isCompact ? 7 : 10},
          ]}>
          <Text
            variant="numeral"
            size={countdown.isBench ? numeralSize - 4 : numeralSize}
            allowFontScaling={false}>
            {countdown.playerText}
          </Text>
          <Text variant="caption" size={isCompact ? 11 : 12} isFitted>
            {countdown.endText}
          </Text>
          <Text
            variant="numeral"
            size={numeralSize}
            color={countdown.isEnding ? colors.caution : colors.success}
            allowFontScaling={false}>
            {countdown.remainingText}
          </Text>
        </View>
      ))}
    </View>
  );
});
