import path from 'node:path';
import {parseArgs} from 'node:util';

import {chromium, type Browser} from '@playwright/test';

import {DEFAULT_SETTINGS} from 'data/storage/settingsSchema';
import {encodeValue, SETTINGS_KEY} from 'data/storage/storageFormat';

import {getLaunchOptions} from '../../dev/automation/chromium';
import {openWithStorage} from '../../dev/automation/openWithStorage';
import {TouchDriver} from '../../dev/automation/TouchDriver';
import {toStorageItems} from '../../dev/sampleMatches';
import {exitWithError, PROJECT_DIRECTORY} from '../../dev/server/previewServer';
import {startProductionServer} from '../../dev/server/productionServer';
import {MATCH_SCENARIOS} from './matchScenarios';
import {PAGE_SCENARIOS} from './pageScenarios';
import {PROFILES, type Profile} from './profiles';
import {NOW_MS, type Scenario} from './scenario';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const KEYBOARD_HEIGHT_RATIO = 0.42;
const SETTLE_MS = 400;
const WORKER_COUNT = 3;

interface Capture {
  name: string;
  profile: Profile;
  scenario: Scenario;
}

async function captureScenario(
  browser: Browser,
  url: string,
  {name, profile, scenario}: Capture,
): Promise<void> {
  const {width, height, insets, locale = 'en-GB', hasLargeText} = profile;
  const {
    matches = [],
    settings,
    storageItems,
    switchNames = [],
    taps = [],
  } = scenario;
  const page = await browser.newPage({
    viewport: {width, height},
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale,
  });
  try {
    page.setDefaultTimeout(15000);
    const driver = await TouchDriver.attachTo(page);
    await driver.session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.addInitScript(
      `Date.now = () => ${NOW_MS} + Math.floor(performance.now())`,
    );
    await openWithStorage(
      page,
      url,
      {
        ...toStorageItems(matches),
        [SETTINGS_KEY]: encodeValue({
          ...DEFAULT_SETTINGS,
          gestureHintDismissed: true,
          ...settings,
        }),
        ...storageItems,
      },
      hasLargeText ? [...switchNames, 'largeText'] : switchNames,
    );

    await page.waitForTimeout(SETTLE_MS);
    await driver.tapTargets(...taps);
    if (scenario.hasKeyboard) {
      await page.setViewportSize({
        width,
        height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)),
      });
    }
    await scenario.perform?.(driver);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.png`)});
  } finally {
    await page.close();
  }
}

function listCaptures(pattern: RegExp): Capture[] {
  const scenarios = Object.entries({...MATCH_SCENARIOS, ...PAGE_SCENARIOS});
  return Object.entries(PROFILES)
    .flatMap(([profileName, profile]) =>
      scenarios.map(([scenarioName, scenario]) => ({
        name: `${profileName}/${scenarioName}`,
        profile,
        scenario,
      })),
    )
    .filter(({name}) => pattern.test(name));
}

/** The optional argument is a regular expression for `<profile>/<scenario>`. */
async function captureScreenshots(): Promise<void> {
  const [pattern = ''] = parseArgs({allowPositionals: true}).positionals;
  const captures = listCaptures(new RegExp(pattern));
  if (captures.length === 0) {
    throw new Error(`No <profile>/<scenario> matches the pattern "${pattern}"`);
  }
  const {url} = await startProductionServer(0);
  const browser = await chromium.launch(getLaunchOptions());
  const pendingCaptures = captures.values();
  let failureCount = 0;

  async function runWorker(): Promise<void> {
    for (const capture of pendingCaptures) {
      await captureScenario(browser, url, capture).catch((error: Error) => {
        failureCount += 1;
        console.error(`${capture.name}: ${error.message}`);
      });
    }
  }

  await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
  await browser.close();
  console.log(
    `${captures.length - failureCount} of ${captures.length} screenshots are in ${OUTPUT_DIRECTORY}`,
  );
  process.exit(failureCount === 0 ? 0 : 1);
}

captureScreenshots().catch(exitWithError);
