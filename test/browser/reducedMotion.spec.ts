import {buildMatch} from '../builders/match';
import {expect, openApp, test} from './fixtures';

/** The number of different transforms that the score takes in the frames after a goal. */
async function countPulseTransforms(driver) {
  const point = await driver.getCenter('team-panel-home');
  const observation = await driver
    .locateAll('score-home')
    .evaluateHandle(({parentElement}) => {
      const transforms = new Set([parentElement.style.transform]);
      new MutationObserver(() =>
        transforms.add(parentElement.style.transform),
      ).observe(parentElement, {attributes: true});
      return transforms;
    });
  await driver.tapPoint(point);
  await driver.page.waitForTimeout(600);
  return observation.evaluate(transforms => transforms.size);
}

test('the score pulses after a goal', async ({driver}) => {
  await openApp(driver, buildMatch());

  expect(await countPulseTransforms(driver)).toBeGreaterThan(1);
});

test('the score stays still under reduced motion', async ({driver, page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openApp(driver, buildMatch());

  expect(await countPulseTransforms(driver)).toBe(1);
});

test('sheets and dialogs open and close under reduced motion', async ({
  driver,
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openApp(driver, buildMatch());

  await driver.tapTargets(
    'menu-button',
    'menu-item-next-period',
    'dialog-confirm',
    'log-button',
  );

  await expect(driver.locateAll('punishment-log')).toBeVisible();
});
