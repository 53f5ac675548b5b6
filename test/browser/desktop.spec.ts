import {expect, test} from './fixtures';

test.use({
  viewport: {width: 1280, height: 900},
  hasTouch: false,
  isMobile: false,
});

async function openSampleMatch(page) {
  await page.goto('/');
  await page.getByRole('button', {name: 'Load a sample match'}).click();
  return page.frameLocator('iframe');
}

test('a wide window shows the app at phone size and takes a click as a tap', async ({
  page,
}) => {
  const app = await openSampleMatch(page);

  await app.getByTestId('team-panel-home').click();

  await expect(app.getByTestId('score-home')).toHaveText('12');
  expect((await app.getByTestId('match-view').boundingBox()).width).toBe(390);
});

test('the switch for rejected writes causes the save failure notice', async ({
  page,
}) => {
  const app = await openSampleMatch(page);
  await page.getByLabel('Reject writes').check();

  await app.getByTestId('team-panel-home').click();

  await expect(app.getByTestId('notice')).toHaveText(
    'Could not save — changes may be lost',
  );
});

test('a mouse drag turns the player wheel', async ({page}) => {
  const app = await openSampleMatch(page);
  await app.getByTestId('open-registration-button-home').click();
  await app.getByTestId('wheel-item').first().waitFor();
  const {x, y, width, height} = await app
    .getByTestId('player-wheel')
    .boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 - 120, {steps: 6});
  await page.mouse.up();

  await expect(app.getByTestId('selected-player')).toHaveText('3');
});
