import {fireEvent, screen} from '@testing-library/react-native';

import {buildGoal, buildMatch, buildRunningMatch} from '../builders/match';
import {
  getText,
  installScreenEnvironment,
  isShown,
  longPressElement,
  passTime,
  pressButtons,
  renderApp,
} from '../driver/screens';
import {
  emitTouch,
  holdSurface,
  swipeSurface,
  tapSurface,
  touchSurface,
} from '../driver/touches';

installScreenEnvironment();

test.each([
  ['24 dp in 400 ms', {x: 24, durationMs: 400}],
  ['an instant tap', {}],
])('records a goal for %s', async (_name, touch) => {
  await renderApp({match: buildRunningMatch()});

  await touchSurface('team-panel-home', touch);

  expect(getText('score-home')).toBe('1');
});

test.each([
  ['a 401 ms press', {durationMs: 401}],
  ['a 25 dp slip', {y: 25}],
  ['a 47 dp swipe', {y: 47}],
  ['a diagonal swipe', {x: 60, y: 80}],
  ['a swipe to the right', {x: 100}],
])('rejects %s with an error haptic', async (_name, touch) => {
  const services = await renderApp({
    match: buildRunningMatch({goals: [buildGoal()]}),
  });

  await touchSurface('team-panel-home', touch);

  expect(getText('score-home')).toBe('1');
  expect(services.device.triggeredHaptics).toEqual(['error']);
});

test('rejects a touch that moved away and returned', async () => {
  await renderApp({match: buildRunningMatch()});

  await emitTouch('team-panel-home', 'down');
  await emitTouch('team-panel-home', 'move', {y: 40});
  await emitTouch('team-panel-home', 'up', {pointerCount: 0});

  expect(getText('score-home')).toBe('0');
});

test('rejects a tap while a second finger is elsewhere on the screen', async () => {
  await renderApp({match: buildRunningMatch()});

  await emitTouch('team-panel-home', 'down');
  await emitTouch('match-view', 'down', {pointerCount: 2});
  await emitTouch('team-panel-home', 'up');

  expect(getText('score-home')).toBe('0');
});

test('pulses when a long press is recognized', async () => {
  const services = await renderApp({match: buildRunningMatch()});

  await holdSurface('team-panel-home');

  expect(services.device.triggeredHaptics).toEqual(['longPress']);
});

test('opens the log on a swipe left that starts on a team panel', async () => {
  await renderApp({match: buildRunningMatch()});

  await swipeSurface('team-panel-away', 'left');

  expect(isShown('punishment-log')).toBe(true);
});

test('returns from the log on a swipe right', async () => {
  await renderApp();
  await pressButtons('log-button');

  await swipeSurface('punishment-log', 'right');

  expect(isShown('punishment-log')).toBe(false);
});

test('ignores the second tap of a double tap on the screen underneath', async () => {
  await renderApp({match: buildRunningMatch()});
  await swipeSurface('team-panel-home', 'up');

  fireEvent.press(screen.getByTestId('punishment-button-warning'));
  await passTime(150);
  await tapSurface('team-panel-home');

  expect(getText('score-home')).toBe('0');
});

test('advances one period for a second Confirm while the dialog closes', async () => {
  await renderApp({match: buildMatch()});
  await holdSurface('clock-panel');
  const confirmButton = screen.getByTestId('dialog-confirm');

  fireEvent.press(confirmButton, {nativeEvent: {pageX: 200, pageY: 600}});
  fireEvent.press(confirmButton, {nativeEvent: {pageX: 300, pageY: 600}});
  await passTime(400);

  expect(getText('period-label')).toBe('P2');
});

describe('touch lock', () => {
  async function renderLockedApp() {
    await renderApp({match: buildRunningMatch()});
    await pressButtons('touch-lock-button');
  }

  test('ignores a tap on a team', async () => {
    await renderLockedApp();

    await tapSurface('team-panel-home');

    expect(getText('score-home')).toBe('0');
  });

  test('keeps the clock counting', async () => {
    await renderLockedApp();

    await passTime(3000);

    expect(getText('clock-text')).toBe('00:03');
  });

  test('stays locked after a tap on the lock', async () => {
    await renderLockedApp();

    await pressButtons('touch-lock-button', 'unlock-button');

    expect(screen.getByTestId('menu-button')).toBeDisabled();
  });

  test('unlocks on a long press', async () => {
    await renderLockedApp();

    await longPressElement(screen.getByTestId('unlock-button'));
    await tapSurface('team-panel-home');

    expect(getText('score-home')).toBe('1');
  });

  test("withholds a notice's action", async () => {
    await renderApp({match: buildRunningMatch()});
    await tapSurface('team-panel-home');
    await tapSurface('team-panel-home');

    await pressButtons('touch-lock-button');

    expect([isShown('notice'), isShown('notice-action')]).toEqual([
      true,
      false,
    ]);
  });
});
