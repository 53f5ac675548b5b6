import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {
  getActionProps,
  type AccessibilityAction,
} from 'touch/accessibilityActions';

import {useSurfaceGesture, type GestureHandlers} from './useSurfaceGesture';

interface Props {
  testID: string;
  label: string;
  valueText?: string;
  handlers: GestureHandlers;
  /** The screen reader's equivalents of `handlers`. */
  actions: readonly AccessibilityAction[];
  frameStyle?: StyleProp<ViewStyle>;
  style: StyleProp<ViewStyle>;
  /** Drawn over `children` and read separately by screen readers. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A panel that takes taps, long presses and vertical swipes. */
export function GestureSurface({
  testID,
  label,
  valueText,
  handlers,
  actions,
  frameStyle,
  style,
  overlay,
  children,
}: Props): ReactElement {
  const {gesture, isEnabled, feedbackStyle} = useSurfaceGesture(
    handlers,
    testID,
  );

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[frameStyle, feedbackStyle]}>
        <View
          testID={testID}
          accessible
          role="button"
          aria-label={label}
          aria-valuetext={valueText}
          {...getActionProps(isEnabled ? actions : [])}
          style={style}>
          {children}
        </View>
        {overlay}
      </Animated.View>
    </GestureDetector>
  );
}
