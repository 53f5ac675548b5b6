import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {passTime, pressButtons, SETTLE_MS} from './screens';

/** The values of gesture-handler's `TouchEventType`. */
const EVENT_TYPES = {down: 1, move: 2, up: 3, cancel: 4};
const SWIPES = {
  up: {x: 0, y: -100},
  down: {x: 0, y: 100},
  left: {x: -100, y: 0},
  right: {x: 100, y: 0},
};
const SWIPE_AREAS = ['match-view', 'punishment-log'];
const START = {x: 150, y: 300};

/** Emits what the native module emits: one event to the surface and one to the area around it. */
export function emitTouch(
  testID: string,
  type: string,
  {x = 0, y = 0, pointerCount = 1} = {},
) {
  const touch = {id: 0, absoluteX: START.x + x, absoluteY: START.y + y};
  const gestureIDs = SWIPE_AREAS.includes(testID)
    ? [testID]
    : [testID, 'match-view'];
  return act(async () => {
    gestureIDs
      .map(getByGestureTestId)
      .filter(gesture => gesture.config.enabled)
      .forEach(({handlerTag}) =>
        DeviceEventEmitter.emit('onGestureHandlerEvent', {
          handlerTag,
          eventType: EVENT_TYPES[type],
          numberOfTouches: pointerCount,
          changedTouches: [touch],
          allTouches: [touch],
        }),
      );
  });
}

export async function touchSurface(
  testID: string,
  {x = 0, y = 0, durationMs = 0} = {},
) {
  await emitTouch(testID, 'down');
  await emitTouch(testID, 'move', {x, y});
  await passTime(durationMs);
  await emitTouch(testID, 'up', {x, y, pointerCount: 0});
}

/** Takes no time. */
export function tapSurface(testID: string) {
  return touchSurface(testID);
}

export async function holdSurface(testID: string) {
  await touchSurface(testID, {durationMs: 600});
  await passTime(SETTLE_MS);
}

/** Takes no time. */
export function swipeSurface(testID: string, direction: keyof typeof SWIPES) {
  return touchSurface(testID, SWIPES[direction]);
}

export async function registerPunishment(
  side: string,
  player: number,
  type: string,
) {
  await swipeSurface(`team-panel-${side}`, 'up');
  await pressButtons(
    ...Array.from(String(player), digit => `keypad-${digit}`),
    `punishment-button-${type}`,
  );
}
