import {useMemo} from 'react';

import {clampNumber} from 'rules/time';
import {useScreenMetrics} from 'theme/useScreenMetrics';

export interface MatchLayout {
  isCompact: boolean;
  gap: number;
  contentWidth: number;
  topBarHeight: number;
  clockHeight: number;
  panelWidth: number;
  /** The width of each outer button of the two lowest rows. */
  tileWidth: number;
  panelHeight: number;
  goalTimesHeight: number;
  teamControlsHeight: number;
  bottomBarHeight: number;
}

/** Below the top bar, the clock and the team controls. */
const GAP_COUNT = 3;

/** The match view never scrolls: every row has a fixed height and the team panels take the rest. */
export function useMatchLayout(hasHint: boolean): MatchLayout {
  const {isCompact, gap, touchTarget, contentWidth, contentHeight} =
    useScreenMetrics();

  return useMemo(() => {
    const rowHeights = {
      topBarHeight: touchTarget,
      clockHeight: Math.round(clampNumber(contentHeight * 0.225, 120, 230)),
      goalTimesHeight: isCompact ? 36 : 50,
      teamControlsHeight: isCompact ? touchTarget : 52,
      bottomBarHeight: isCompact ? 56 : 64,
    };
    const hintHeight = hasHint ? touchTarget + gap : 0;
    const usedHeight = Object.values(rowHeights).reduce(
      (sum, height) => sum + height,
      GAP_COUNT * gap + hintHeight,
    );
    return {
      ...rowHeights,
      isCompact,
      gap,
      contentWidth,
      panelWidth: (contentWidth - gap) / 2,
      tileWidth: (contentWidth - 3 * gap) / 4,
      panelHeight: contentHeight - usedHeight,
    };
  }, [isCompact, gap, touchTarget, contentWidth, contentHeight, hasHint]);
}
