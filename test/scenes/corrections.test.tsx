import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildGoal,
  buildMatch,
  buildTeamTimeout,
  buildWarning,
} from '../builders/match';
import {
  getAllTexts,
  getText,
  installScreenEnvironment,
  longPressElement,
  pressButtons,
  renderApp,
} from '../driver/screens';

installScreenEnvironment();

async function openEditor(settings = {}) {
  await renderApp({
    match: buildMatch({
      period: 2,
      clockText: '20:00',
      punishments: [buildWarning({clockText: '03:12'})],
    }),
    settings,
  });
  await pressButtons('log-button', 'log-entry');
}

async function openTimeline(overrides) {
  await renderApp({match: buildMatch({clockText: '20:00', ...overrides})});
  await pressButtons('menu-button', 'menu-item-timeline');
}

function typeText(testID: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testID), text);
}

test('orders the log by period and clock', async () => {
  const punishments = [
    buildWarning({player: 1, period: 2, clockText: '01:00'}),
    buildWarning({player: 2, clockText: '20:00'}),
    buildWarning({player: 3, clockText: '05:00'}),
  ];
  await renderApp({match: buildMatch({period: 2, punishments})});

  await pressButtons('log-button');

  expect(getAllTexts('log-entry')).toEqual([
    '3 05:00 P1',
    '2 20:00 P1',
    '1 01:00 P2',
  ]);
});

test.each([
  ['dialog-confirm', 0],
  ['dialog-cancel', 1],
])(
  'a long press on a log entry and %s leave %i entries',
  async (testID, expected) => {
    await renderApp({match: buildMatch({punishments: [buildWarning()]})});
    await pressButtons('log-button');
    await longPressElement(screen.getByTestId('log-entry'));
    expect(screen.getByText('Delete entry?')).toBeOnTheScreen();

    await pressButtons(testID);

    expect(getAllTexts('log-entry')).toHaveLength(expected);
  },
);

test('edits the team, number, type, blue card, period and time of a punishment', async () => {
  await openEditor();

  await pressButtons(
    'event-side-away',
    'event-type-disqualification',
    'event-blue-card',
    'event-period-increase',
  );
  typeText('event-player-input', '44');
  typeText('event-minute-input', '19');
  await pressButtons('event-second-decrease', 'save-event-button');

  expect(screen.getByTestId('log-entry')).toHaveAccessibleName(
    'Blue card, Away 44, P2 19:11',
  );
});

test.each([
  ['event-player-input', '100', 'Enter a number from 0 to 99.'],
  ['event-second-input', '60', 'Enter a number from 0 to 59.'],
  ['event-minute-input', '', 'Enter a number from 0 to 999.'],
  ['event-minute-input', '1.5', 'Enter a number from 0 to 999.'],
])('refuses %s "%s"', async (testID, text, expected) => {
  await openEditor();

  typeText(testID, text);

  expect(getText('field-error')).toBe(expected);
  expect(screen.getByTestId('save-event-button')).toBeDisabled();
});

test('moves a continuous time with its period', async () => {
  await openEditor({continuousClock: true});

  await pressButtons('event-period-increase', 'save-event-button');

  expect(getText('log-entry')).toBe('7 33:12 P2');
});

test('refuses a continuous time before the start of its period', async () => {
  await openEditor({continuousClock: true});
  await pressButtons('event-period-increase');

  typeText('event-minute-input', '29');

  expect(getText('field-error')).toBe('This period starts at 30:00.');
});

test('asks before it discards an edit', async () => {
  await openEditor();
  await pressButtons('event-player-increase', 'back-button');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();

  await pressButtons('dialog-confirm');

  expect(getText('log-entry')).toBe('7 03:12 P1');
});

test('deletes an entry from its editor', async () => {
  await openEditor();

  await pressButtons('delete-event-button', 'dialog-confirm');

  expect(screen.getAllByText('No punishments yet')).toHaveLength(2);
});

test('lists every record in the timeline with the running score', async () => {
  await openTimeline({
    goals: [
      buildGoal({clockText: '01:00'}),
      buildGoal({side: 'away', clockText: '04:00'}),
    ],
    punishments: [buildWarning({clockText: '02:00'})],
    teamTimeouts: [buildTeamTimeout({clockText: '05:00'})],
  });

  expect(getAllTexts('timeline-entry')).toEqual([
    '05:00 P1 Time-out Home 1 : 1',
    '04:00 P1 Goal Away 1 : 1',
    '02:00 P1 Warning Home 7 1 : 0',
    '01:00 P1 Goal Home 1 : 0',
  ]);
});

test('moves a goal to the other team from the timeline', async () => {
  await openTimeline({goals: [buildGoal()]});

  await pressButtons(
    'timeline-entry',
    'event-side-away',
    'save-event-button',
    'back-button',
  );

  expect(['score-home', 'score-away'].map(getText)).toEqual(['0', '1']);
});

test('adds a missed record from the timeline', async () => {
  await openTimeline({});

  await pressButtons(
    'add-event-button',
    'event-type-teamTimeout',
    'event-minute-decrease',
    'save-event-button',
  );

  expect(getText('timeline-entry')).toBe('19:00 P1 Time-out Home 0 : 0');
});
