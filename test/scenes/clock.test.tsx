import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {clockColors, colors} from 'theme/colors';

import {
  buildGoal,
  buildMatch,
  buildRunningMatch,
  buildSuspension,
  buildTeamTimeout,
} from '../builders/match';
import {
  getAllTexts,
  getStyle,
  getText,
  installScreenEnvironment,
  isShown,
  passTime,
  pressButtons,
  renderApp,
  turnWheel,
} from '../driver/screens';
import {tapSurface} from '../driver/touches';

installScreenEnvironment();

function emitWheelHold(oldState, state, y) {
  const {handlerTag} = getByGestureTestId('time-wheel-hold');
  return act(async () =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState,
      state,
      y,
    }),
  );
}

test('shows a grey clock in setup', async () => {
  await renderApp();

  expect(getStyle('clock-text').color).toBe(clockColors.idle);
});

test('states the time left', async () => {
  await renderApp({match: buildRunningMatch({clockText: '17:42'})});

  expect(getText('clock-status')).toBe('Running 12:18 left');
});

test('keeps counting with the overrun once time is up', async () => {
  await renderApp({match: buildRunningMatch({clockText: '29:59'})});

  await passTime(5000);

  expect([getText('clock-text'), getText('clock-status')]).toEqual([
    '30:04',
    'Time is up +0:04',
  ]);
});

test.each([
  ['Next period', {period: 1}],
  ['Finish or play on', {period: 2}],
  ['Finish match', {period: 2, goals: [buildGoal()]}],
])(
  'offers "%s" in the top bar once time is up',
  async (expected, overrides) => {
    await renderApp({match: buildMatch({clockText: '30:00', ...overrides})});

    expect(getText('next-step-button')).toBe(expected);
  },
);

test('starts from the value that a moving wheel shows', async () => {
  await renderApp({match: buildMatch({clockText: '05:00'})});

  await turnWheel('time-wheel', 7);
  await tapSurface('clock-panel');
  await passTime(1000);

  expect(getText('clock-text')).toBe('05:08');
});

test.each([
  ['upper', 5, '04:30'],
  ['lower', 60, '05:30'],
])(
  'repeats 10 s steps while the %s half of the wheel is held',
  async (_half, y, expected) => {
    await renderApp({match: buildMatch({clockText: '05:00'})});

    await emitWheelHold(State.BEGAN, State.ACTIVE, y);
    await passTime(800);
    await emitWheelHold(State.ACTIVE, State.END, y);
    await passTime(2000);

    expect(getText('clock-text')).toBe(expected);
  },
);

test('counts a team time-out down on the stopped clock', async () => {
  await renderApp({match: buildRunningMatch({clockText: '27:12'})});

  await pressButtons('team-timeout-button-away');
  await passTime(21600);

  expect([getText('clock-text'), getText('clock-status')]).toEqual([
    '27:12',
    'Time-out · Away 0:38',
  ]);
});

test('states how many team time-outs are left', async () => {
  await renderApp({match: buildMatch({teamTimeouts: [buildTeamTimeout()]})});

  expect(screen.getByTestId('team-timeout-button-home')).toHaveAccessibleName(
    'Time-out Home, 2 left',
  );
});

test('names the rule that a team time-out exceeds', async () => {
  await renderApp({
    match: buildMatch({teamTimeouts: [buildTeamTimeout(), buildTeamTimeout()]}),
  });

  await pressButtons('team-timeout-button-home');

  expect(getText('notice')).toBe('Home: only two time-outs per half');
});

test('labels the break countdown', async () => {
  await renderApp({match: buildMatch({clockText: '30:00'})});

  await pressButtons('next-step-button', 'dialog-confirm');
  await passTime(1600);

  expect(getText('clock-status')).toBe('Stopped · Break 9:58');
});

test('starts a continuous second half at 30:00 after a first half of 31:20', async () => {
  await renderApp({
    match: buildMatch({clockText: '31:20'}),
    settings: {continuousClock: true},
  });

  await pressButtons('next-step-button', 'dialog-confirm');

  expect(getText('clock-text')).toBe('30:00');
});

test('applies a switch to the continuous clock to every time on the match view', async () => {
  await renderApp({
    match: buildMatch({
      period: 2,
      clockText: '05:00',
      goals: [
        buildGoal({clockText: '29:40'}),
        buildGoal({period: 2, clockText: '02:10'}),
      ],
      punishments: [buildSuspension({period: 2, clockText: '04:00'})],
    }),
  });

  await pressButtons(
    'menu-button',
    'menu-item-settings',
    'setting-clock-continuous',
    'back-button',
  );

  expect(
    ['clock-text', 'goal-times-home', 'team-reduction-home'].map(getText),
  ).toEqual(['35:00', '32:10 P1 29:40', '#7 to 36:00 1:00']);
});

test('labels Undo with the step that it reverses', async () => {
  await renderApp({match: buildRunningMatch()});

  await tapSurface('clock-panel');

  expect(getText('undo-button')).toBe('Undo stop');
});

test('leaves the clock as if it had never stopped after Undo', async () => {
  await renderApp({match: buildRunningMatch({clockText: '10:00'})});
  await tapSurface('clock-panel');
  await passTime(5000);

  await pressButtons('undo-button');

  expect(getText('clock-text')).toBe('10:05');
});

test('disables Undo once its only clock step has expired', async () => {
  await renderApp({match: buildRunningMatch()});
  await tapSurface('clock-panel');

  await passTime(60000);

  expect(screen.getByTestId('undo-button')).toBeDisabled();
});

describe('suspension countdown', () => {
  test('shows the number, the end time and the time left', async () => {
    await renderApp({
      match: buildRunningMatch({
        clockText: '10:00',
        punishments: [buildSuspension()],
      }),
    });

    await passTime(29000);

    expect(getText('team-reduction-home')).toBe('#7 to 12:00 1:31');
  });

  test('turns amber for the last ten seconds', async () => {
    await renderApp({
      match: buildRunningMatch({
        clockText: '11:49',
        punishments: [buildSuspension()],
      }),
    });
    expect(screen.getByText('0:11')).toHaveStyle({color: colors.success});

    await passTime(1000);

    expect(screen.getByText('0:10')).toHaveStyle({color: colors.caution});
  });

  test('names the period of an end after half-time', async () => {
    await renderApp({
      match: buildMatch({
        clockText: '29:00',
        punishments: [buildSuspension({clockText: '29:00'})],
      }),
    });

    expect(getText('team-reduction-home')).toBe('#7 to P2 01:00 2:00');
  });

  test('ends with one notice for two players', async () => {
    const punishments = [
      buildSuspension(),
      buildSuspension({side: 'away', player: 0}),
    ];
    await renderApp({
      match: buildRunningMatch({clockText: '11:59', punishments}),
    });

    await passTime(1000);

    expect(getText('notice')).toBe('Suspension over: Home 7, Away Bench');
    expect(isShown('team-reduction-home')).toBe(false);
  });

  test('shows those that end first and counts the rest', async () => {
    const punishments = [5, 4, 3, 2, 1].map(player =>
      buildSuspension({player, clockText: `10:0${player}`}),
    );
    await renderApp({match: buildMatch({clockText: '11:00', punishments})});

    expect(getAllTexts('team-reduction-home')).toEqual([
      '#1 to 12:01 1:01',
      '#2 to 12:02 1:02',
    ]);
    expect(getText('hidden-reductions-home')).toBe('+3');
  });
});
