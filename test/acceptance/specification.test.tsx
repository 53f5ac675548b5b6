import {screen, within} from '@testing-library/react-native';

import {clockColors, teamColors} from 'theme/colors';

import {readStoredJson, shiftDeviceTime} from '../builders/app';
import {
  buildGoal,
  buildMatch,
  buildRunningMatch,
  buildSuspension,
  buildWarning,
} from '../builders/match';
import {
  getStyle,
  getText,
  installScreenEnvironment,
  isShown,
  passTime,
  pressButtons,
  renderApp,
  reopenApp,
  turnWheel,
} from '../driver/screens';
import {
  holdSurface,
  registerPunishment,
  swipeSurface,
  tapSurface,
} from '../driver/touches';

installScreenEnvironment();

test('1. colour choice: home turns red and red is disabled for away', async () => {
  await renderApp();

  await tapSurface('team-panel-home');
  await passTime(400);
  await pressButtons('color-option-red');
  expect(getStyle('team-panel-home').backgroundColor).toBe(teamColors.red.fill);

  await tapSurface('team-panel-away');
  await passTime(400);
  expect(screen.getByTestId('color-option-red')).toBeDisabled();
});

test('2. clock start: the timer turns green and counts up from 00:00', async () => {
  await renderApp();

  await tapSurface('clock-panel');
  expect(getText('clock-text')).toBe('00:00');
  await passTime(3000);

  expect(getText('clock-text')).toBe('00:03');
  expect(getStyle('clock-text').color).toBe(clockColors.running);
});

test('3. timeout and adjustment: three steps down from 05:00 show a red 04:57', async () => {
  await renderApp({match: buildRunningMatch({clockText: '05:00'})});

  await tapSurface('clock-panel');
  await turnWheel('time-wheel', -3);

  expect(getText('clock-text')).toBe('04:57');
  expect(getStyle('clock-text').color).toBe(clockColors.stopped);
});

test('4. goal times: the last two are listed, newest first', async () => {
  await renderApp({match: buildRunningMatch()});

  for (let goalCount = 0; goalCount < 3; goalCount += 1) {
    shiftDeviceTime(60000);
    await tapSurface('team-panel-away');
  }

  expect(getText('score-away')).toBe('3');
  expect(getText('goal-times-away')).toBe('03:00 02:00');
});

test('5. remove goal: a swipe down removes the last goal', async () => {
  const goals = ['01:00', '02:00', '03:00'].map(clockText =>
    buildGoal({side: 'away', clockText}),
  );
  await renderApp({match: buildMatch({goals})});

  await swipeSurface('team-panel-away', 'down');

  expect(getText('score-away')).toBe('2');
  expect(getText('goal-times-away')).toBe('02:00 01:00');
});

test('5. remove goal: without a goal a notice says so', async () => {
  await renderApp({match: buildMatch()});

  await swipeSurface('team-panel-away', 'down');

  expect(getText('notice')).toBe('No goal to remove');
});

test('6. punishment X marks: two suspensions show two marks', async () => {
  await renderApp({match: buildRunningMatch()});

  await swipeSurface('team-panel-home', 'up');
  await turnWheel('player-wheel', 6);
  await pressButtons('punishment-button-suspension2');
  await swipeSurface('team-panel-home', 'up');
  await pressButtons('punishment-button-suspension2');
  await swipeSurface('team-panel-home', 'up');

  expect(getText('selected-player')).toBe('7');
  expect(getText('punishment-marks-suspension2')).toBe('X X');
});

test('7. over-limit warning: a fourth suspension saves and shows the badge', async () => {
  await renderApp({
    match: buildMatch({
      punishments: [buildSuspension(), buildSuspension(), buildSuspension()],
    }),
  });

  await registerPunishment('home', 7, 'suspension2');
  await swipeSurface('team-panel-home', 'up');

  expect(getText('punishment-marks-suspension2')).toBe('X X X X');
  expect(getText('limit-badge-suspension2')).toBe('Over limit');
});

test('8. bench entry: the log shows Bench with a warning icon', async () => {
  await renderApp({match: buildMatch({clockText: '11:47'})});

  await registerPunishment('home', 0, 'warning');
  await swipeSurface('match-view', 'left');

  expect(getText('log-entry')).toBe('Bench 11:47 P1');
  expect(
    within(screen.getByTestId('log-entry')).getByLabelText('Warning'),
  ).toBeOnTheScreen();
});

test('9. next period and ball: away has the marker for the first ten seconds of P2', async () => {
  await renderApp({
    match: buildMatch({startingTeam: 'home', clockText: '30:00'}),
  });

  await holdSurface('clock-panel');
  expect(screen.getByText('Go to next period?')).toBeOnTheScreen();
  await pressButtons('dialog-confirm');
  expect([getText('period-label'), getText('clock-text')]).toEqual([
    'P2',
    '00:00',
  ]);
  expect(isShown('ball-marker-home')).toBe(false);

  await tapSurface('clock-panel');
  await passTime(9999);
  expect(isShown('ball-marker-away')).toBe(true);
  await passTime(1);
  expect(isShown('ball-marker-away')).toBe(false);
});

test('10. restore after close: the clock is 20 s further and still green', async () => {
  const services = await renderApp();
  await tapSurface('clock-panel');
  await passTime(5000);

  await reopenApp(services, {closedMs: 20000});

  expect(getText('clock-text')).toBe('00:25');
  expect(getStyle('clock-text').color).toBe(clockColors.running);
});

test('11. reset match: everything returns to setup', async () => {
  const services = await renderApp({
    match: buildRunningMatch({
      period: 2,
      goals: [buildGoal(), buildGoal({side: 'away'})],
      punishments: [buildWarning()],
    }),
  });

  await holdSurface('team-panel-home');
  expect(screen.getByText('Reset match?')).toBeOnTheScreen();
  await pressButtons('dialog-confirm');

  expect(
    ['score-home', 'score-away', 'period-label', 'clock-text'].map(getText),
  ).toEqual(['0', '0', 'P1', '00:00']);
  expect(readStoredJson(services, 'currentMatch').status).toBe('setup');
  await swipeSurface('match-view', 'left');
  expect(screen.getAllByText('No punishments yet')).toHaveLength(2);
});
