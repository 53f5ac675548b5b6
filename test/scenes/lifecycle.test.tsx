import {screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {clockColors, colors} from 'theme/colors';

import {buildStorage, countHaptics} from '../builders/app';
import {
  buildGoal,
  buildMatch,
  buildRunningMatch,
  buildSetupMatch,
  buildSuspension,
} from '../builders/match';
import {
  getStyle,
  getText,
  installScreenEnvironment,
  isShown,
  passTime,
  pressButtons,
  renderApp,
  setAppState,
} from '../driver/screens';
import {swipeSurface, tapSurface} from '../driver/touches';
import {isWriteOperation} from '../fakes/fakeStorage';

installScreenEnvironment();

test('shows no control until a slow read has finished', async () => {
  const storage = buildStorage({match: buildMatch({goals: [buildGoal()]})});
  storage.getDelayMs = () => 8000;
  await renderApp({storage});

  await passTime(7000);
  expect([isShown('loading-indicator'), isShown('clock-panel')]).toEqual([
    true,
    false,
  ]);
  await passTime(1000);

  expect(getText('score-home')).toBe('1');
});

test('reports an unreadable match', async () => {
  await renderApp({texts: {currentMatch: '{'}});

  expect(getText('notice')).toBe('The saved match could not be read');
});

test('keeps a goal on screen and says that it could not be saved', async () => {
  const {storage} = await renderApp({match: buildRunningMatch()});
  storage.shouldReject = isWriteOperation;

  await tapSurface('team-panel-home');

  expect(['score-home', 'notice'].map(getText)).toEqual([
    '1',
    'Could not save — changes may be lost',
  ]);
});

test('shows the warning icon until a write succeeds', async () => {
  const {storage} = await renderApp({match: buildRunningMatch()});
  storage.shouldReject = isWriteOperation;
  await tapSurface('team-panel-home');
  await passTime(5000);
  expect([isShown('notice'), isShown('save-warning')]).toEqual([false, true]);

  storage.shouldReject = () => false;
  await passTime(2000);

  expect(isShown('save-warning')).toBe(false);
});

test('holds the wake lock from the first start', async () => {
  const {device} = await renderApp();
  expect(device.isWakeLockHeld).toBe(false);

  await tapSurface('clock-panel');

  expect(device.isWakeLockHeld).toBe(true);
});

test('releases the wake lock on reset', async () => {
  const {device} = await renderApp({match: buildMatch()});

  await pressButtons('menu-button', 'menu-item-reset', 'dialog-confirm');

  expect(device.isWakeLockHeld).toBe(false);
});

test('acquires the wake lock again on resume', async () => {
  const {device} = await renderApp({match: buildMatch()});
  device.isWakeLockHeld = false;

  await setAppState('active');

  expect(device.isWakeLockHeld).toBe(true);
});

test('shows what was missed in the background once', async () => {
  const services = await renderApp({
    match: buildRunningMatch({
      clockText: '29:50',
      punishments: [buildSuspension({clockText: '27:55'})],
    }),
  });
  await setAppState('background');
  await passTime(60000);

  await setAppState('active');

  expect(getText('notice')).toBe('Time is up · Suspension over: Home 7');
  expect(countHaptics(services, 'timedAlert')).toBe(1);
});

test('continues the match from the recovery screen after a render error', async () => {
  await renderApp({
    match: buildSetupMatch({
      punishments: [buildSuspension({clockText: '00:00'})],
    }),
  });
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new Error('render error');
    }),
  ];

  await pressButtons('history-button', 'recovery-button');
  spies.forEach(spy => spy.mockRestore());

  expect(getText('team-reduction-home')).toBe('#7 to 02:00 2:00');
});

describe('notice', () => {
  async function tapTwoGoals() {
    await renderApp({match: buildRunningMatch()});
    await tapSurface('team-panel-home');
    await passTime(3000);
    await tapSurface('team-panel-home');
  }

  test('lasts 4 s without an action', async () => {
    await renderApp();
    await swipeSurface('team-panel-home', 'down');

    await passTime(3999);
    expect(isShown('notice')).toBe(true);
    await passTime(1);
    expect(isShown('notice')).toBe(false);
  });

  test('lasts 8 s with an action', async () => {
    await tapTwoGoals();

    await passTime(7999);
    expect(getText('notice')).toBe('Two goals in 3 seconds');
    await passTime(1);
    expect(isShown('notice')).toBe(false);
  });

  test('can be tapped away', async () => {
    await tapTwoGoals();

    await pressButtons('notice');

    expect(isShown('notice')).toBe(false);
  });

  test('ignores its action for the first 300 ms', async () => {
    await tapTwoGoals();
    await passTime(299);

    await pressButtons('notice-action');

    expect(getText('score-home')).toBe('2');
  });

  test('removes the duplicate goal', async () => {
    await tapTwoGoals();
    await passTime(300);

    await pressButtons('notice-action');

    expect(getText('goal-times-home')).toBe('00:00');
  });

  test('comes with amber times for a duplicate goal', async () => {
    await tapTwoGoals();

    const times = within(screen.getByTestId('goal-times-home')).getAllByText(
      /00:0/,
    );
    expect(
      times.map(time => StyleSheet.flatten(time.props.style).color),
    ).toEqual([colors.caution, colors.caution]);
  });

  test('starts the clock after a goal on a stopped clock', async () => {
    await renderApp({match: buildMatch()});
    await tapSurface('team-panel-home');
    await passTime(300);

    await pressButtons('notice-action');

    expect(getStyle('clock-text').color).toBe(clockColors.running);
  });

  test('redoes an undone goal', async () => {
    await renderApp({match: buildRunningMatch()});
    await tapSurface('team-panel-home');
    await pressButtons('undo-button');
    expect(getText('score-home')).toBe('0');

    await pressButtons('notice-action');

    expect(getText('score-home')).toBe('1');
  });
});
