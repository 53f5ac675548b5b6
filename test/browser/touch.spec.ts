import {
  buildGoal,
  buildMatch,
  buildSuspension,
  buildWarning,
} from '../builders/match';
import {expect, expectText, openApp, readCurrentMatch, test} from './fixtures';

const PANEL = 'team-panel-home';

function openWithOneGoal(driver) {
  return openApp(
    driver,
    buildMatch({clockText: '20:00', goals: [buildGoal()]}),
  );
}

async function expectRejection(driver) {
  await expect(driver.page.locator('html')).toHaveAttribute(
    'data-haptic',
    'error',
  );
  expect((await readCurrentMatch(driver)).goals).toHaveLength(1);
}

/** Sends the events together, so that a slow machine cannot stretch the touch. */
function sendQuickTouch(driver, start, end) {
  return Promise.all([
    driver.sendTouch('touchStart', [start]),
    driver.sendTouch('touchMove', [end]),
    driver.sendTouch('touchEnd'),
  ]);
}

async function tapTwice(driver, testID: string) {
  const point = await driver.getCenter(testID);
  await Promise.all([
    driver.tapPoint(point),
    driver.page.waitForTimeout(100).then(() => driver.tapPoint(point)),
  ]);
  await driver.page.waitForTimeout(500);
}

test('a tap that slips 20 dp is a goal', async ({driver}) => {
  await openWithOneGoal(driver);
  const start = await driver.getCenter(PANEL);

  await sendQuickTouch(driver, start, {x: start.x, y: start.y + 20});

  await expectText(driver, 'score-home', '2');
});

test('ten fast taps are ten goals', async ({driver}) => {
  await openWithOneGoal(driver);
  const point = await driver.getCenter(PANEL);

  for (let tapCount = 0; tapCount < 10; tapCount += 1) {
    await driver.tapPoint(point);
  }

  await expectText(driver, 'score-home', '11');
});

test('a slow swipe of 50 dp is a swipe', async ({driver, page}) => {
  await openWithOneGoal(driver);
  const {x, y} = await driver.getCenter(PANEL);

  await driver.sendTouch('touchStart', [{x, y}]);
  await driver.sendTouch('touchMove', [{x, y: y + 30}]);
  await page.waitForTimeout(1000);
  await driver.sendTouch('touchMove', [{x, y: y + 50}]);
  await driver.sendTouch('touchEnd');

  await expectText(driver, 'score-home', '0');
});

for (const [name, translation] of [
  ['a move of 36 dp', {x: 0, y: 36}],
  ['a diagonal swipe', {x: 60, y: 70}],
]) {
  test(`${name} records nothing`, async ({driver}) => {
    await openWithOneGoal(driver);

    await driver.dragTarget(PANEL, translation);

    await expectRejection(driver);
  });
}

test('a press between a tap and a long press records nothing', async ({
  driver,
}) => {
  await openWithOneGoal(driver);

  await driver.holdPoint(await driver.getCenter(PANEL), 430);

  await expectRejection(driver);
});

test('a cancelled touch records nothing', async ({driver}) => {
  await openWithOneGoal(driver);

  await driver.sendTouch('touchStart', [await driver.getCenter(PANEL)]);
  await driver.sendTouch('touchCancel');

  await expectRejection(driver);
});

for (const secondTarget of [PANEL, 'team-panel-away', 'goal-times-home']) {
  test(`a second finger on ${secondTarget} records nothing`, async ({
    driver,
  }) => {
    await openWithOneGoal(driver);
    const first = await driver.getCenter(PANEL);
    const second = await driver.getCenter(secondTarget);

    await driver.sendTouch('touchStart', [first]);
    await driver.sendTouch('touchStart', [
      first,
      {x: second.x + 30, y: second.y},
    ]);
    await driver.sendTouch('touchEnd');

    await expectRejection(driver);
  });
}

test('a long press opens the reset dialog and adds no goal', async ({
  driver,
  page,
}) => {
  await openWithOneGoal(driver);

  await driver.holdTarget(PANEL);
  await page.waitForTimeout(500);

  await expect(page.getByText('Reset match?')).toBeVisible();
  await expectText(driver, 'score-home', '1');
});

for (const testID of [
  'clock-panel',
  'time-wheel',
  'goal-times-away',
  'team-timeout-button-away',
  'clock-toggle-button',
]) {
  test(`a swipe left from ${testID} only opens the log`, async ({driver}) => {
    await openWithOneGoal(driver);
    const before = await readCurrentMatch(driver);

    await driver.swipeTarget(testID, 'left');

    await expect(driver.locateAll('punishment-log')).toBeVisible();
    expect(await readCurrentMatch(driver)).toEqual(before);
  });
}

test('a swipe right from a log entry returns to the match', async ({
  driver,
}) => {
  await openApp(driver, buildMatch({punishments: [buildWarning()]}));
  await driver.tapTargets('log-button');

  await driver.swipeTarget('log-entry', 'right');

  await expect(driver.locateAll('clock-panel')).toBeVisible();
});

test('a double tap on a punishment button saves once and adds nothing underneath', async ({
  driver,
}) => {
  await openWithOneGoal(driver);
  await driver.swipeTarget(PANEL, 'up');

  await tapTwice(driver, 'punishment-button-suspension2');

  const {goals, punishments, teamTimeouts} = await readCurrentMatch(driver);
  expect([goals.length, punishments.length, teamTimeouts.length]).toEqual([
    1, 1, 0,
  ]);
});

test('a double tap on Confirm advances one period and leaves the clock stopped', async ({
  driver,
}) => {
  await openWithOneGoal(driver);
  await driver.holdTarget('clock-panel');

  await tapTwice(driver, 'dialog-confirm');

  expect(await readCurrentMatch(driver)).toMatchObject({
    period: 2,
    running: false,
  });
});

test('holding the upper half of the time wheel repeats −10 s until the finger lifts', async ({
  driver,
  page,
}) => {
  await openWithOneGoal(driver);
  const {x, y} = await driver.getCenter('time-wheel');

  await driver.holdPoint({x, y: y - 30}, 1500);
  await page.waitForTimeout(200);
  const releasedText = await driver.locateAll('clock-text').textContent();
  await page.waitForTimeout(800);

  expect(releasedText).toMatch(/^19:[0-4]0$/);
  await expectText(driver, 'clock-text', releasedText);
});

test('holding the lock releases it without touching the clock', async ({
  driver,
}) => {
  await openWithOneGoal(driver);
  await driver.tapTargets('touch-lock-button', PANEL);

  await driver.holdTarget('unlock-button');
  await driver.tapTargets(PANEL);

  expect(await readCurrentMatch(driver)).toMatchObject({
    running: false,
    teams: {home: {goals: 2}},
  });
});

test('no control moves when advice and marks appear', async ({driver}) => {
  await openApp(
    driver,
    buildMatch({
      punishments: [buildWarning(), buildWarning(), buildSuspension()],
    }),
  );
  await driver.swipeTarget(PANEL, 'up');
  const controls = driver.page.getByTestId(
    /^(keypad|punishment-button|cancel)/,
  );
  function measureControls() {
    return controls.evaluateAll(elements =>
      elements.map(element => element.getBoundingClientRect().toJSON()),
    );
  }
  await driver.getCenter('keypad-7');
  const before = await measureControls();

  await driver.tapTargets('keypad-7');

  await expect(driver.locateAll('limit-badge-warning')).toBeVisible();
  expect(await measureControls()).toEqual(before);
});
