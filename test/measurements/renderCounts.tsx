import {render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';

import App from '../../App';
import {buildStorage} from '../builders/app';
import {buildGoal, buildRunningMatch, buildSuspension} from '../builders/match';
import {passTime} from '../driver/screens';
import {tapSurface} from '../driver/touches';
import {createFakeServices} from '../fakes/fakeServices';
import {isWriteOperation} from '../fakes/fakeStorage';

/** `act` merges the commits within one call, so time passes in short steps. */
const STEP_MS = 50;
const WATCHED_TEST_IDS = [
  'clock-panel',
  'team-panel-home',
  'team-panel-away',
  'score-home',
  'score-away',
];

async function passTimeInSteps(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await passTime(STEP_MS);
  }
}

/** An element gets a new props object exactly when its parent renders. */
function listProps(testID: string) {
  return screen
    .getByTestId(testID)
    .findAll(() => true)
    .map(element => element.props);
}

async function measureWork(match, performWork) {
  const services = createFakeServices({storage: buildStorage({match})});
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await passTimeInSteps(1100);
  const earlierProps = new Set(WATCHED_TEST_IDS.flatMap(listProps));
  onCommit.mockClear();
  services.storage.operations.length = 0;

  await performWork();

  const work = {
    commitCount: onCommit.mock.calls.length,
    writeCount: services.storage.operations.filter(isWriteOperation).length,
    renderedTestIDs: WATCHED_TEST_IDS.filter(testID =>
      listProps(testID).some(props => !earlierProps.has(props)),
    ),
  };
  screen.unmount();
  return work;
}

function buildBusyMatch() {
  return buildRunningMatch({
    clockText: '10:10',
    runningSince: Date.now(),
    goals: [buildGoal({clockText: '05:00'}), buildGoal({side: 'away'})],
    punishments: [1, 2, 3, 4, 5].map(player =>
      buildSuspension({player, side: player % 2 ? 'home' : 'away'}),
    ),
  });
}

/** One home goal and the 500 ms after it, between two ticks. */
export function measureGoalTap() {
  return measureWork(buildBusyMatch(), async () => {
    await tapSurface('team-panel-home');
    await passTimeInSteps(500);
  });
}

/** Ten seconds without a touch, by default of a running clock with five countdowns. */
export function measureTenSeconds(match = buildBusyMatch()) {
  return measureWork(match, () => passTimeInSteps(10000));
}
