import {useMemo} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {sizes, spacing} from './metrics';

export interface ScreenMetrics {
  isCompact: boolean;
  /** The space between controls. */
  gap: number;
  touchTarget: number;
  paddingTop: number;
  paddingBottom: number;
  contentWidth: number;
  contentHeight: number;
}

/** The centred content area inside the safe-area insets. */
export function useScreenMetrics(): ScreenMetrics {
  const {width, height} = useSafeAreaFrame();
  const {top, bottom, left, right} = useSafeAreaInsets();

  return useMemo(() => {
    const isCompact = height - top - bottom < sizes.compactHeight;
    const margin = isCompact ? spacing.sm : spacing.md;
    const paddingTop = top + spacing.xs;
    const paddingBottom = Math.max(bottom, margin);
    return {
      isCompact,
      gap: isCompact ? 6 : spacing.sm,
      touchTarget: isCompact ? sizes.compactTouchTarget : sizes.touchTarget,
      paddingTop,
      paddingBottom,
      contentWidth: Math.min(
        width - 2 * (Math.max(left, right) + margin),
        sizes.maxContentWidth,
      ),
      contentHeight: height - paddingTop - paddingBottom,
    };
  }, [width, height, top, bottom, left, right]);
}
