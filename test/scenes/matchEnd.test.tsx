import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildDisqualification,
  buildGoal,
  buildMatch,
  buildShootout,
  buildSuspension,
  buildWarning,
  NOW_MS,
} from '../builders/match';
import {
  getText,
  installScreenEnvironment,
  isShown,
  passTime,
  pressButtons,
  renderApp,
  reopenApp,
} from '../driver/screens';
import {holdSurface} from '../driver/touches';

installScreenEnvironment();

const FULL_TIME = {period: 2, clockText: '30:00', startingTeam: 'home'};

async function openEndDialog(overrides = {}) {
  await renderApp({match: buildMatch({...FULL_TIME, ...overrides})});
  await holdSurface('clock-panel');
}

function renderShootout(throwsText: string, overrides = {}) {
  return renderApp({
    match: buildMatch({
      ...FULL_TIME,
      shootout: buildShootout(throwsText),
      ...overrides,
    }),
  });
}

async function openSummary(overrides) {
  const services = await renderApp({
    match: buildMatch({...FULL_TIME, ...overrides}),
  });
  await pressButtons('menu-button', 'menu-item-finish');
  return services;
}

describe('end of a period', () => {
  test('states the score and who throws off next', async () => {
    await openEndDialog({period: 1, goals: [buildGoal()]});

    expect(
      screen.getByText(
        'Half-time score 1 : 0. Next: 2nd half. Away throws off.',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    ['at half-time', {period: 1}, [false, false]],
    ['at a decided full time', {goals: [buildGoal()]}, [true, false]],
    ['at a tied full time', {}, [true, true]],
    ['at the half-time of an overtime', {period: 3}, [false, false]],
    ['after a tied overtime', {period: 4}, [true, true]],
  ])(
    'offers only the applicable alternatives %s',
    async (_name, overrides, expected) => {
      await openEndDialog(overrides);

      expect(['dialog-finish', 'dialog-shootout'].map(isShown)).toEqual(
        expected,
      );
    },
  );

  test("preselects the specification's side for the overtime toss", async () => {
    await openEndDialog();

    expect(screen.getByTestId('overtime-toss-home')).toBeChecked();
  });

  test('gives the ball to the winner of the new toss', async () => {
    await openEndDialog();

    await pressButtons('overtime-toss-away', 'dialog-confirm');

    expect(getText('period-name')).toBe('Overtime 1, 1st half');
    expect(isShown('ball-marker-away')).toBe(true);
  });
});

describe('shoot-out', () => {
  test('starts with the chosen team', async () => {
    await openEndDialog();

    await pressButtons('dialog-shootout', 'shootout-start-away');

    expect(getText('shootout-status')).toBe('Throw 1 of 5 Away');
  });

  test('continues after a restart', async () => {
    const services = await renderShootout('');
    await pressButtons(
      'shootout-goal-button',
      'shootout-miss-button',
      'shootout-goal-button',
    );

    await reopenApp(services);

    expect(['shootout-score-home', 'shootout-status'].map(getText)).toEqual([
      '2',
      'Throw 2 of 5 Away',
    ]);
  });

  test('records one throw for a double tap', async () => {
    await renderShootout('');

    fireEvent.press(screen.getByTestId('shootout-goal-button'));
    await passTime(150);
    await pressButtons('shootout-goal-button');

    expect(getText('shootout-status')).toBe('Throw 1 of 5 Away');
  });

  test('names the winner of an early decision', async () => {
    await renderShootout('Ha Ha H');

    await pressButtons('shootout-miss-button');

    expect(getText('shootout-status')).toBe('Winner · 3 : 0 Home');
  });

  test('leads to a summary from which Back returns to the match', async () => {
    await renderShootout('Ha Ha H');

    await pressButtons(
      'shootout-miss-button',
      'shootout-finish-button',
      'back-button',
    );

    expect(getText('next-step-button')).toBe('7-metre throws');
  });

  test('undoes the last throw', async () => {
    await renderShootout('HA');

    await pressButtons('shootout-undo-button');

    expect(['shootout-score-away', 'shootout-status'].map(getText)).toEqual([
      '0',
      'Throw 1 of 5 Away',
    ]);
  });

  test('gives the next throw to the other team on request', async () => {
    await renderShootout('');

    await pressButtons('shootout-switch-button', 'shootout-goal-button');

    expect(getText('shootout-score-away')).toBe('1');
  });

  test('lists a player disqualified during it as unable to throw', async () => {
    await renderShootout('H');

    await pressButtons(
      'shootout-punish-button-away',
      'keypad-9',
      'punishment-button-disqualification',
    );

    expect(getText('shootout-ineligible')).toBe('May not throw: Away 9');
  });
});

describe('summary', () => {
  test('shows the score of each period', async () => {
    await openSummary({
      goals: [buildGoal(), buildGoal({period: 2, side: 'away'})],
    });

    expect(['summary-period-1', 'summary-period-2'].map(getText)).toEqual([
      '1 1st half · Half-time 0',
      '0 2nd half 1',
    ]);
  });

  test("keeps the shoot-out's goals apart and adds them in the official result", async () => {
    await openSummary({
      goals: [buildGoal(), buildGoal({side: 'away'})],
      shootout: buildShootout('Ha Ha Ha'),
    });

    expect(
      ['summary-score-home', 'summary-shootout', 'summary-official-result'].map(
        getText,
      ),
    ).toEqual(['1', '3 7-metre throws 0', '4 Official result 1']);
  });

  test('reminds of a written report', async () => {
    await openSummary({
      punishments: [
        buildDisqualification({
          period: 2,
          clockText: '19:02',
          hasWrittenReport: true,
        }),
      ],
    });

    expect(getText('written-report')).toBe('Written report: Home 7, P2 19:02');
  });

  test("lists the times of a player's punishments", async () => {
    await openSummary({
      punishments: [
        buildSuspension({clockText: '15:50'}),
        buildWarning({clockText: '03:12'}),
      ],
    });

    await pressButtons('summary-tab-players');

    expect(getText('summary-player-home-7')).toBe('7 P1 03:12 P1 15:50');
  });

  test('returns to the stopped, live match on Back', async () => {
    await openSummary({
      clockText: '29:00',
      running: true,
      runningSince: NOW_MS,
    });

    await pressButtons('back-button');

    expect(getText('clock-status')).toBe('Stopped 01:00 left');
  });

  test('saves the match to the history and starts the next', async () => {
    await openSummary({goals: [buildGoal()]});

    await pressButtons('summary-save-button', 'history-button');

    expect(getText('history-entry')).toMatch(/^Home 1 0 Away /);
  });
});
