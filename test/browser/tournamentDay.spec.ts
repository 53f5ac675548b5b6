import {expect, expectText, openApp, skipTime, test} from './fixtures';

const HALF_MS = 15 * 60000;
const OVERTIME_HALF_MS = 5 * 60000;

/** `scorers` has one letter per goal, `h` or `a`. */
async function playPeriod(driver, lengthMs: number, scorers: string) {
  await driver.tapTargets('clock-toggle-button');
  for (const letter of scorers) {
    await skipTime(driver, 30000);
    await driver.tapTargets(
      letter === 'h' ? 'team-panel-home' : 'team-panel-away',
    );
  }
  await skipTime(driver, lengthMs);
  await expectText(driver, 'notice', 'Time is up');
  await driver.tapTargets('clock-toggle-button', 'next-step-button');
}

async function expectSummary(driver, historyIndex: number, expectedTexts) {
  await driver.locateAll('history-entry').nth(historyIndex).tap();
  for (const [testID, expected] of Object.entries(expectedTexts)) {
    await expectText(driver, testID, expected);
  }
  await driver.tapTargets('back-button');
}

test('three matches of a tournament day have the right summaries after a reload', async ({
  driver,
  page,
}) => {
  test.slow();
  await openApp(driver);
  await driver.tapTargets(
    'match-format-button',
    'format-preset-2x15',
    'back-button',
  );

  await driver.tapTargets(
    'team-panel-home',
    'color-option-green',
    'starting-team-button',
    'starting-team-option-away',
  );
  await playPeriod(driver, HALF_MS, 'hha');
  await driver.tapTargets('dialog-confirm');
  await page.reload();
  await playPeriod(driver, HALF_MS, 'h');
  await driver.tapTargets('summary-save-button');

  await driver.swipeTarget('team-panel-away', 'up');
  await driver.tapTargets(
    'keypad-4',
    'keypad-4',
    'punishment-button-disqualification',
    'notice-action',
  );
  await playPeriod(driver, HALF_MS, 'a');
  await driver.tapTargets('dialog-confirm');
  await playPeriod(driver, HALF_MS, 'a');
  await driver.tapTargets('summary-save-button');

  await playPeriod(driver, HALF_MS, 'h');
  await driver.tapTargets('dialog-confirm');
  await playPeriod(driver, HALF_MS, 'a');
  for (const scorers of ['h', 'a', '', '']) {
    await driver.tapTargets('dialog-confirm');
    await playPeriod(driver, OVERTIME_HALF_MS, scorers);
  }
  await driver.tapTargets(
    'dialog-shootout',
    'shootout-start-home',
    ...Array(10).fill('shootout-goal-button'),
  );
  await expectText(driver, 'shootout-round', 'Round 2');
  await driver.tapTargets(
    'shootout-goal-button',
    'shootout-miss-button',
    'shootout-finish-button',
    'summary-save-button',
  );

  await page.reload();
  await driver.tapTargets('history-button');

  await expect(driver.locateAll('history-entry')).toHaveCount(3);
  await expectSummary(driver, 0, {
    'summary-score-home': '2',
    'summary-period-4': '0Overtime 1, 2nd half1',
    'summary-period-6': '0Overtime 2, 2nd half0',
    'summary-shootout': '57-metre throws6',
    'summary-official-result': '7Official result8',
  });
  await expectSummary(driver, 1, {
    'summary-score-home': '0',
    'summary-score-away': '2',
    'written-report': 'Written report: Away 44, P1 00:00',
  });
  await expectSummary(driver, 2, {
    'summary-score-home': '3',
    'summary-score-away': '1',
    'summary-period-1': '21st half · Half-time1',
  });
});
