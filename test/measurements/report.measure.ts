import {writeFileSync} from 'node:fs';

import {buildMatch, buildSetupMatch} from '../builders/match';
import {installScreenEnvironment} from '../driver/screens';
import {measureClockErrorMs} from './clockError';
import {measureGoalTap, measureTenSeconds} from './renderCounts';

installScreenEnvironment();

// Run by benchmark/phoneFigures.ts, which needs Jest to render as a phone. `npm test` skips it.
test('writes the measurements to REPORT_PATH', async () => {
  const report = {
    goalTap: await measureGoalTap(),
    runningClock: await measureTenSeconds(),
    setup: await measureTenSeconds(buildSetupMatch()),
    stoppedClock: await measureTenSeconds(buildMatch({clockText: '05:00'})),
    clockErrorMs: await measureClockErrorMs(),
  };

  expect(report.goalTap.renderedTestIDs).toContain('score-home');
  writeFileSync(process.env.REPORT_PATH, JSON.stringify(report));
});
