import {useContext, useRef, type ReactElement, type ReactNode} from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {TOUCH} from 'configuration/touch';
import type {Point} from 'touch/classifyTouch';
import {DoubleTapGuardContext} from 'touch/doubleTapGuard';

import {styles} from './styles';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn'
> {
  /** Read by screen readers. */
  label: string;
  onPress?(): void;
  /** Makes a double tap act once, here and on whatever the press reveals. */
  isSingleShot?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function getPoint(event?: GestureResponderEvent): Point | null {
  const {pageX, pageY} = event?.nativeEvent ?? {};
  return pageX && pageY ? {x: pageX, y: pageY} : null;
}

/** The base of every pressable control. */
export function Touchable({
  label,
  onPress,
  isSingleShot = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const doubleTapGuard = useContext(DoubleTapGuardContext);
  const startedAsSecondTap = useRef(false);

  function handlePressIn(event: GestureResponderEvent): void {
    startedAsSecondTap.current = doubleTapGuard.isSecondTap(getPoint(event));
  }

  function handlePress(event?: GestureResponderEvent): void {
    const point = getPoint(event);
    const isSecondTap =
      startedAsSecondTap.current || doubleTapGuard.isSecondTap(point);
    startedAsSecondTap.current = false;
    if (isSecondTap) {
      return;
    }
    if (isSingleShot) {
      doubleTapGuard.registerTap(point);
    }
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={TOUCH.longPressMs}
      {...pressableProps}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}
