import {
  buildGoal,
  buildMatch,
  buildRunningMatch,
  buildSuspension,
  buildWarning,
} from '../builders/match';
import {
  expect,
  expectText,
  openApp,
  readCurrentMatch,
  skipTime,
  test,
  turnWheel,
} from './fixtures';

const GREEN = 'rgb(32, 226, 71)';
const RED = 'rgb(255, 59, 54)';

/** Puts the running clock at the start of `second`, whatever time the test has taken. */
async function skipToClockSecond(driver, second: number) {
  const {clockMs, runningSince} = await readCurrentMatch(driver);
  const nowMs = await driver.page.evaluate(() => Date.now());
  await skipTime(driver, second * 1000 - (clockMs + nowMs - runningSince));
}

async function tapAtClockSecond(driver, testID: string, second: number) {
  const point = await driver.getCenter(testID);
  await skipToClockSecond(driver, second);
  await driver.tapPoint(point);
}

test('1. colour choice', async ({driver}) => {
  await openApp(driver);

  await driver.tapTargets(
    'team-panel-home',
    'color-option-red',
    'team-panel-away',
  );

  await expect(driver.locateAll('team-panel-home')).toHaveCSS(
    'background-color',
    'rgb(216, 27, 35)',
  );
  await expect(driver.locateAll('color-option-red')).toBeDisabled();
});

test('2. clock start', async ({driver}) => {
  await openApp(driver);
  await expectText(driver, 'clock-text', '00:00');

  await driver.tapTargets('clock-panel');

  await expect(driver.locateAll('clock-text')).toHaveCSS('color', GREEN);
  await expectText(driver, 'clock-text', /^00:0[1-9]$/);
});

test('3. timeout and adjustment', async ({driver}) => {
  await openApp(driver, buildRunningMatch({runningSince: Date.now()}));

  await tapAtClockSecond(driver, 'clock-panel', 300);
  await turnWheel(driver, 'time-wheel', -3);

  await expectText(driver, 'clock-text', '04:57');
  await expect(driver.locateAll('clock-text')).toHaveCSS('color', RED);
});

test('4. goal times', async ({driver}) => {
  await openApp(driver, buildRunningMatch({runningSince: Date.now()}));

  for (const second of [60, 120, 180]) {
    await tapAtClockSecond(driver, 'team-panel-away', second);
  }

  await expectText(driver, 'score-away', '3');
  await expectText(driver, 'goal-times-away', '03:0002:00');
});

test('5. remove goal', async ({driver}) => {
  const goals = ['01:00', '02:00', '03:00'].map(clockText =>
    buildGoal({side: 'away', clockText}),
  );
  await openApp(driver, buildMatch({goals}));

  await driver.swipeTarget('team-panel-away', 'down');

  await expectText(driver, 'score-away', '2');
  await expectText(driver, 'goal-times-away', '02:0001:00');
});

test('5. remove goal, without a goal', async ({driver}) => {
  await openApp(driver, buildMatch());

  await driver.swipeTarget('team-panel-away', 'down');

  await expectText(driver, 'notice', 'No goal to remove');
});

test('6. punishment X marks', async ({driver}) => {
  await openApp(driver, buildMatch());

  await driver.swipeTarget('team-panel-home', 'up');
  await turnWheel(driver, 'player-wheel', 3);
  await turnWheel(driver, 'player-wheel', 3);
  await driver.tapTargets('punishment-button-suspension2');
  await driver.swipeTarget('team-panel-home', 'up');
  await driver.tapTargets('punishment-button-suspension2');
  await driver.swipeTarget('team-panel-home', 'up');

  await expectText(driver, 'selected-player', '7');
  await expectText(driver, 'punishment-marks-suspension2', 'XX');
});

test('7. over-limit warning', async ({driver}) => {
  await openApp(
    driver,
    buildMatch({
      punishments: [buildSuspension(), buildSuspension(), buildSuspension()],
    }),
  );

  await driver.swipeTarget('team-panel-home', 'up');
  await driver.tapTargets('offender-chip-7', 'punishment-button-suspension2');
  await driver.swipeTarget('team-panel-home', 'up');

  await expectText(driver, 'punishment-marks-suspension2', 'XXXX');
  await expectText(driver, 'limit-badge-suspension2', 'Over limit');
});

test('8. bench entry', async ({driver}) => {
  await openApp(driver, buildMatch());

  await driver.swipeTarget('team-panel-home', 'up');
  await driver.tapTargets('keypad-0', 'punishment-button-warning');
  await driver.swipeTarget('team-panel-away', 'left');

  await expectText(driver, 'log-entry', /^Bench/);
  await expect(
    driver.locateAll('log-entry').getByTestId('punishment-icon-warning'),
  ).toBeVisible();
});

test('9. next period and ball', async ({driver}) => {
  await openApp(driver, buildMatch({startingTeam: 'home', clockText: '30:00'}));

  await driver.holdTarget('clock-panel');
  await driver.tapTargets('dialog-confirm');
  await expectText(driver, 'period-label', 'P2');
  await expectText(driver, 'clock-text', '00:00');
  await driver.tapTargets('clock-panel');
  await expect(driver.locateAll('ball-marker-away')).toBeVisible();
  await skipToClockSecond(driver, 10);

  await expect(driver.locateAll('ball-marker-away')).toBeHidden();
});

test('10. restore after close', async ({driver, page}) => {
  await openApp(driver);
  await driver.tapTargets('clock-panel');

  await skipTime(driver, 20000);
  await page.reload();

  await expectText(driver, 'clock-text', /^00:2\d$/);
  await expect(driver.locateAll('clock-text')).toHaveCSS('color', GREEN);
});

test('11. reset match', async ({driver, page}) => {
  await openApp(
    driver,
    buildMatch({
      period: 2,
      clockText: '12:00',
      goals: [buildGoal(), buildGoal({side: 'away'})],
      punishments: [buildWarning()],
    }),
  );

  await driver.holdTarget('team-panel-home');
  await driver.tapTargets('dialog-confirm');

  await expectText(driver, 'score-home', '0');
  await expectText(driver, 'score-away', '0');
  await expectText(driver, 'period-label', 'P1');
  await expectText(driver, 'clock-text', '00:00');
  expect((await readCurrentMatch(driver)).status).toBe('setup');
  await driver.tapTargets('log-button');
  await expect(page.getByText('No punishments yet')).toHaveCount(2);
});
