import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {useSurfaceGesture, type GestureHandlers} from './useSurfaceGesture';

interface Props {
  gestureID: string;
  handlers: GestureHandlers;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Takes taps, long presses and vertical swipes. Each render reconfigures the
 * native gesture, so what changes during play belongs in a `SurfaceFace` inside it.
 */
export function GestureSurface({
  gestureID,
  handlers,
  style,
  children,
}: Props): ReactElement {
  const {gesture, feedbackStyle} = useSurfaceGesture(handlers, gestureID);
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, feedbackStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
