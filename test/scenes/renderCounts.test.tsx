import {buildMatch, buildSetupMatch} from '../builders/match';
import {installScreenEnvironment} from '../driver/screens';
import {measureGoalTap, measureTenSeconds} from '../measurements/renderCounts';

installScreenEnvironment();

test("a goal renders only its team's panel, in one commit with one write", async () => {
  expect(await measureGoalTap()).toEqual({
    commitCount: 1,
    writeCount: 1,
    renderedTestIDs: ['team-panel-home', 'score-home'],
  });
});

test('a running clock with five countdowns commits once a second and renders no score', async () => {
  expect(await measureTenSeconds()).toEqual({
    commitCount: 10,
    writeCount: 0,
    renderedTestIDs: ['clock-panel'],
  });
});

test.each([
  ['setup', buildSetupMatch()],
  ['a stopped clock', buildMatch({clockText: '05:00'})],
])('%s commits nothing while time passes', async (_name, match) => {
  expect((await measureTenSeconds(match)).commitCount).toBe(0);
});
