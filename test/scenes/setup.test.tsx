import {fireEvent, screen} from '@testing-library/react-native';

import {teamColors} from 'theme/colors';

import {countHaptics, readStoredJson} from '../builders/app';
import {buildMatch, buildRunningMatch} from '../builders/match';
import {
  getStyle,
  getText,
  installScreenEnvironment,
  isShown,
  passTime,
  pressButtons,
  renderApp,
  reopenApp,
} from '../driver/screens';
import {holdSurface, registerPunishment, tapSurface} from '../driver/touches';

installScreenEnvironment();

async function openFormat(match) {
  const services = await renderApp({match});
  await pressButtons('menu-button', 'menu-item-format');
  return services;
}

function typeHomeName(name: string) {
  fireEvent.changeText(screen.getByTestId('team-name-input-home'), name);
}

function listTestIDs(pattern: RegExp) {
  return screen.getAllByTestId(pattern).map(element => element.props.testID);
}

test('shows the ball on the team chosen after a long press', async () => {
  await renderApp();

  await holdSurface('team-panel-home');
  await pressButtons('starting-team-option-away');

  expect(listTestIDs(/^ball-marker/)).toEqual(['ball-marker-away']);
});

test('follows a starting team corrected at 03:00 in the next period', async () => {
  await renderApp({
    match: buildMatch({startingTeam: 'home', clockText: '03:00'}),
  });

  await pressButtons(
    'menu-button',
    'menu-item-starting-team',
    'starting-team-option-away',
  );
  await holdSurface('clock-panel');
  await pressButtons('dialog-confirm');

  expect(listTestIDs(/^ball-marker/)).toEqual(['ball-marker-home']);
});

test('corrects a colour during the match', async () => {
  await renderApp({match: buildMatch()});

  await pressButtons(
    'menu-button',
    'menu-item-color-away',
    'color-option-green',
  );

  expect(getStyle('team-panel-away').backgroundColor).toBe(
    teamColors.green.fill,
  );
});

test('mirrors the panels and the log after Swap sides', async () => {
  await renderApp();

  await pressButtons('swap-sides-button');
  expect(listTestIDs(/^team-panel/)).toEqual([
    'team-panel-away',
    'team-panel-home',
  ]);
  await pressButtons('log-button');
  expect(listTestIDs(/^log-column/)).toEqual([
    'log-column-away',
    'log-column-home',
  ]);
});

test('sets 2 × 12:30 from the nearest preset', async () => {
  await renderApp();

  await pressButtons(
    'match-format-button',
    'format-preset-2x15',
    ...Array(5).fill('format-period-decrease'),
    'back-button',
  );

  expect(getText('match-format-button')).toBe('2 × 12:30 min');
});

test('repeats a held step up to the limit', async () => {
  await openFormat();

  fireEvent(screen.getByTestId('format-suspension-increase'), 'longPress');
  for (let index = 0; index < 20; index += 1) {
    await passTime(90);
  }

  expect(getText('format-suspension-value')).toBe('10:00');
});

test('remembers the format for the next match', async () => {
  await openFormat(buildMatch());

  await pressButtons(
    'format-preset-2x20',
    'back-button',
    'menu-button',
    'menu-item-reset',
    'dialog-confirm',
  );

  expect(getText('match-format-button')).toBe('2 × 20 min');
});

test('applies no format edit before leaving the screen', async () => {
  const services = await openFormat(buildMatch());

  await pressButtons('format-preset-2x15');

  expect(readStoredJson(services, 'currentMatch').matchFormat.periodMs).toBe(
    1800000,
  );
});

test('ends the period without an alert when a format edit shortens it', async () => {
  const services = await openFormat(buildRunningMatch({clockText: '20:00'}));

  await pressButtons('format-preset-2x15', 'back-button');
  await passTime(2000);

  expect(getText('clock-status')).toMatch('Time is up');
  expect(countHaptics(services, 'timedAlert')).toBe(0);
});

test('keeps the period count from falling below the current period', async () => {
  await openFormat(buildMatch({period: 2}));

  expect(screen.getByTestId('format-periodCount-decrease')).toBeDisabled();
});

test('fixes the period count in overtime', async () => {
  await openFormat(buildMatch({period: 3}));

  expect(screen.getByTestId('format-periodCount-increase')).toBeDisabled();
});

test.each(['Füchse', 'الأهلي', '大崎電気', '🤾'.repeat(20), '%{type} $& <b>'])(
  'keeps the team name %s as typed',
  async name => {
    await openFormat();

    typeHomeName(name);
    await pressButtons('back-button');
    await registerPunishment('home', 7, 'warning');

    expect(getText('notice')).toBe(`${name} 7: Warning`);
  },
);

test('refuses a name of 21 characters and keeps the earlier text', async () => {
  await openFormat();
  typeHomeName('Lions');

  typeHomeName('x'.repeat(21));

  expect(getText('field-error')).toBe('A name can have up to 20 characters.');
  expect(screen.getByTestId('team-name-input-home')).toHaveDisplayValue(
    'Lions',
  );
});

test.each([
  ['sounds', 'playedSounds'],
  ['haptics', 'triggeredHaptics'],
])(
  'gives no %s for a goal once they are switched off',
  async (setting, deviceField) => {
    const {device} = await renderApp({match: buildRunningMatch()});
    await pressButtons(
      'menu-button',
      'menu-item-settings',
      `setting-${setting}`,
      'back-button',
    );

    await tapSurface('team-panel-home');

    expect(getText('score-home')).toBe('1');
    expect(device[deviceField]).toEqual([]);
  },
);

test("uses the phone's language by default", async () => {
  await renderApp({languageTags: ['da-DK', 'de-AT']});

  expect(getText('clock-status')).toBe('Zum Starten tippen');
});

test('switches the language in Settings', async () => {
  await renderApp();

  await pressButtons(
    'menu-button',
    'menu-item-settings',
    'setting-language',
    'language-option-es',
    'back-button',
  );

  expect(getText('clock-status')).toBe('Toca para iniciar');
});

test('leads from the hint to the gestures', async () => {
  await renderApp();

  await pressButtons('gesture-hint');

  expect(screen.getByText('Swipe up on a team')).toBeOnTheScreen();
});

test('keeps a dismissed hint away after a restart', async () => {
  const services = await renderApp();
  await pressButtons('gesture-hint-dismiss-button');

  await reopenApp(services);

  expect(isShown('gesture-hint')).toBe(false);
});

test('shows the version and leads to the licences from About', async () => {
  await renderApp();

  await pressButtons('menu-button', 'menu-item-settings', 'setting-about');
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  await pressButtons('licenses-button');
  expect(screen.getAllByText(/Copyright/).length).toBeGreaterThan(0);
});
