import {deepEqual, equal, notEqual, ok} from 'node:assert/strict';

import fc from 'fast-check';

import {currentMatchSchema} from 'data/storage/matchSchema';
import {decodeValue, encodeValue} from 'data/storage/storageFormat';
import {getCurrentMoment} from 'rules/clock';
import {getStartingSide} from 'rules/periods';
import {getPlayingTimeMs} from 'rules/playingTime';
import {getTimeoutSide} from 'rules/stoppage';
import {getRemainingMs, getTeamReductions} from 'rules/teamReductions';
import {SIDES} from 'rules/types';

import {installFakeTimers} from '../../builders/app';
import {runCommand, runSequence, sequenceArbitrary} from './commandSequence';
import {readHistory} from './deviceCommands';
import {PROPERTY_OPTIONS, PROPERTY_TIMEOUT_MS} from './propertyOptions';
import {projectMatch} from './referenceModel';

installFakeTimers();

// Node's assertions are used after each command because `expect` is much slower.
function assertTeamInvariants(match, side) {
  const goalCount = match.goals.filter(goal => goal.side === side).length;
  equal(match.teams[side].goals, goalCount);

  const moment = getCurrentMoment(match, Date.now());
  for (const reduction of getTeamReductions(match, side)) {
    const remainingMs = getRemainingMs(
      reduction,
      getPlayingTimeMs(match, moment),
    );
    ok(remainingMs >= 0 && remainingMs <= 2 * match.matchFormat.suspensionMs);
  }
}

function assertMatchInvariants(match) {
  SIDES.forEach(side => assertTeamInvariants(match, side));
  notEqual(match.teams.home.colorId, match.teams.away.colorId);
  equal(match.running, match.runningSince !== null);
  equal(match.status, match.startedAt === null ? 'setup' : 'live');
  equal(
    match.ballShownUntilMs,
    getStartingSide(match, match.period) === 'none' ? null : 10_000,
  );
  const overtimeHalfCount = match.period - match.matchFormat.periodCount;
  equal(
    match.overtimeStartingSides.length,
    Math.max(0, Math.ceil(overtimeHalfCount / 2)),
  );
  ok(!match.running || match.stoppageTimer === null);
  ok(match.stoppageTimer?.type !== 'teamTimeout' || getTimeoutSide(match));

  const ids = [...match.goals, ...match.punishments, ...match.teamTimeouts].map(
    ({id}) => id,
  );
  equal(new Set(ids).size, ids.length);
}

async function assertAgreement({app, model, isStorageFaulty}) {
  const match = app.getMatch();
  deepEqual(projectMatch(match), model.match);
  equal(app.getState().undo.undoSteps.length, model.undoSteps.length);
  deepEqual(await readHistory(app), model.getListedHistory());
  assertMatchInvariants(match);

  const text = isStorageFaulty
    ? encodeValue(match)
    : app.storage.items.get('currentMatch');
  const decodedMatch = decodeValue(currentMatchSchema, text);
  deepEqual(decodedMatch, match);
}

test(
  'agrees with the reference model through any actions, faults and restarts',
  async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async commands => {
      const context = await runSequence(commands, assertAgreement);

      await runCommand(context, {name: 'repairStorage'});
      const {match} = context.model;
      await runCommand(context, {name: 'restart', parameters: {closedMs: 0}});

      deepEqual(projectMatch(context.app.getMatch()), match);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  PROPERTY_TIMEOUT_MS,
);
