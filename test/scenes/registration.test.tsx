import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';

import {clockColors} from 'theme/colors';

import {readStoredJson} from '../builders/app';
import {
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
  turnWheel,
} from '../driver/screens';
import {swipeSurface} from '../driver/touches';

installScreenEnvironment();

async function openRegistration({settings, ...overrides} = {}) {
  const services = await renderApp({
    match: buildRunningMatch({clockText: '20:00', ...overrides}),
    settings,
  });
  await swipeSurface('team-panel-home', 'up');
  return services;
}

test.each([
  [['4'], '4'],
  [['4', '7'], '47'],
  [['4', '7', '9'], '9'],
  [['4', '7', 'delete', '2'], '42'],
  [['4', 'bench'], 'Bench'],
])('keys %j select %s', async (keys, expected) => {
  await openRegistration();

  await pressButtons(...keys.map(key => `keypad-${key}`));

  expect(getText('selected-player')).toBe(expected);
});

test('turns the wheel from the number of the keypad', async () => {
  await openRegistration();
  await pressButtons('keypad-4', 'keypad-7');

  await turnWheel('player-wheel', 1);

  expect(getText('selected-player')).toBe('48');
});

test('saves the displayed number while the wheel moves', async () => {
  await openRegistration();

  await turnWheel('player-wheel', 22);
  await pressButtons('punishment-button-warning');

  expect(getText('notice')).toBe('Home 23: Warning');
});

test('selects an earlier offender with one chip', async () => {
  await openRegistration({punishments: [buildWarning({player: 44})]});

  await pressButtons('offender-chip-44');

  expect(['selected-player', 'punishment-marks-warning'].map(getText)).toEqual([
    '44',
    'X',
  ]);
});

test('shows no badge at the limit', async () => {
  await openRegistration({punishments: [buildWarning({player: 1})]});

  expect(isShown('limit-badge-warning')).toBe(false);
});

test('says that a saved punishment is over the limit', async () => {
  await openRegistration({punishments: [buildWarning({player: 1})]});

  await pressButtons('punishment-button-warning');

  expect(getText('notice')).toBe('Home 1: Warning, over limit');
});

test('advises before a third suspension', async () => {
  await openRegistration({punishments: [buildSuspension(), buildSuspension()]});

  await pressButtons('keypad-7');

  expect(getText('rule-advice')).toBe('A third 2 min disqualifies number 7.');
});

test("records the offered red card at the third suspension's time", async () => {
  await openRegistration({punishments: [buildSuspension(), buildSuspension()]});
  await pressButtons('keypad-7', 'punishment-button-suspension2');
  await passTime(5000);
  expect(getText('notice-action')).toBe('Red card');

  await pressButtons('notice-action', 'log-button');

  expect(screen.getAllByTestId('log-entry').at(-1)).toHaveAccessibleName(
    'Disqualification, Home 7, P1 20:00',
  );
});

test('adds the offered blue card to a disqualification', async () => {
  await openRegistration();

  await pressButtons(
    'punishment-button-disqualification',
    'notice-action',
    'log-button',
  );

  expect(screen.getByTestId('log-entry')).toHaveAccessibleName(
    'Blue card, Home 1, P1 20:00',
  );
});

test('saves nothing on Cancel', async () => {
  const services = await openRegistration();

  await pressButtons('keypad-7', 'cancel-button');

  expect(isShown('clock-panel')).toBe(true);
  expect(readStoredJson(services, 'currentMatch').punishments).toEqual([]);
});

test('stops the match clock from the header', async () => {
  await openRegistration();

  await pressButtons('header-clock-button', 'back-button');

  expect(getStyle('clock-text').color).toBe(clockColors.stopped);
});

test('uses dark status bar icons over a light team colour', async () => {
  await openRegistration();

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe(
    'dark-content',
  );
});

test.each([
  [['punishment-button-suspension2'], '20:00'],
  [['punishment-button-disqualification'], '20:00'],
  [['punishment-button-warning'], '20:05'],
  [['cancel-button'], '20:05'],
  [['back-button'], '20:05'],
  [['header-clock-button', 'cancel-button'], '20:00'],
])(
  'with the automatic stop, %j after 5 s leaves the clock at %s',
  async (testIDs, expected) => {
    await openRegistration({settings: {stopClockForPunishments: true}});
    await passTime(5000);

    await pressButtons(...testIDs);

    expect(getText('clock-text')).toBe(expected);
  },
);
