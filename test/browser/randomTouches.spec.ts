import fc from 'fast-check';

import {expect, openApp, readCurrentMatch, test} from './fixtures';

const TOUCH_COUNT = Number(process.env.RANDOM_TOUCH_COUNT ?? 150);
const SEED = Number(process.env.RANDOM_TOUCH_SEED ?? 1);

const touchArbitrary = fc.noBias(
  fc.record({
    type: fc.constantFrom(
      ...Array(14).fill('tap'),
      'drag',
      'drag',
      'drag',
      'hold',
      'back',
      'twoFingers',
    ),
    point: fc.record({
      x: fc.integer({min: 5, max: 385}),
      y: fc.integer({min: 5, max: 839}),
    }),
    translation: fc.record({
      x: fc.integer({min: -120, max: 120}),
      y: fc.integer({min: -120, max: 120}),
    }),
  }),
);

async function performTouch(driver, {type, point, translation}) {
  if (type === 'hold') {
    await driver.holdPoint(point, 700);
  } else if (type === 'drag') {
    await driver.pressAndMove(point, translation);
    await driver.sendTouch('touchEnd');
  } else if (type === 'twoFingers') {
    await driver.sendTouch('touchStart', [
      point,
      {x: 390 - point.x, y: point.y},
    ]);
    await driver.sendTouch('touchEnd');
  } else {
    // Random points alone would rarely find the way out of a page or the touch lock.
    const isLocked = await driver.locateAll('unlock-button').count();
    if (type === 'back' && isLocked) {
      await driver.holdPoint({x: 195, y: 800}, 700);
    } else {
      await driver.tapPoint(type === 'back' ? {x: 40, y: 28} : point);
    }
  }
}

test(`${TOUCH_COUNT} random touches cause no error and leave a readable match`, async ({
  driver,
  page,
}) => {
  test.setTimeout(60000 + TOUCH_COUNT * 1000);
  await openApp(driver);

  for (const touch of fc.sample(touchArbitrary, {
    numRuns: TOUCH_COUNT,
    seed: SEED,
  })) {
    await performTouch(driver, touch);
    await page.waitForTimeout(50);
  }
  const {id, goals} = await readCurrentMatch(driver);
  await page.reload();

  await expect(page.getByTestId('score-home')).toHaveText(
    String(goals.filter(({side}) => side === 'home').length),
  );
  expect((await readCurrentMatch(driver)).id).toBe(id);
});
