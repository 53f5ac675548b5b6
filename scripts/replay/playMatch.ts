import {matchActions} from 'data/redux/slices/match';
import {
  goToNextPeriod,
  startMatchClock,
  stopMatchClock,
} from 'data/redux/thunks/clock';
import {
  listPastMatchKeys,
  readPastMatches,
  resetMatch,
} from 'data/redux/thunks/history';
import {runNoticeAction} from 'data/redux/thunks/noticeActions';
import {
  recordGoal,
  recordPunishment,
  recordTeamTimeout,
} from 'data/redux/thunks/records';
import {beginShootout, recordThrow} from 'data/redux/thunks/shootout';
import {DEFAULT_MATCH_FORMAT} from 'rules/matchFormat';
import {getNextThrowSide} from 'rules/shootout';
import {getStoppageLengthMs} from 'rules/stoppage';
import type {Match, MatchFormat} from 'rules/types';

import {REGULAR_PERIOD_COUNT, type LogEvent, type MatchLog} from './matchLog';
import {launchPhone, type SimulatedPhone} from './simulatedPhone';

function getMatchFormat({periodLengthsMs}: MatchLog): MatchFormat {
  const {periodMs, overtimeHalfMs} = DEFAULT_MATCH_FORMAT;
  return {
    ...DEFAULT_MATCH_FORMAT,
    periodCount: Math.min(periodLengthsMs.length, REGULAR_PERIOD_COUNT),
    periodMs: periodLengthsMs[0] ?? periodMs,
    overtimeHalfMs: periodLengthsMs[REGULAR_PERIOD_COUNT] ?? overtimeHalfMs,
  };
}

/** Waits out any time-out or break, then plays for `durationMs`. */
function runClock(phone: SimulatedPhone, durationMs: number): void {
  phone.advanceTime(getStoppageLengthMs(phone.getMatch()));
  phone.dispatch(startMatchClock());
  phone.advanceTime(durationMs);
}

function recordEvent(phone: SimulatedPhone, event: LogEvent): void {
  if (!('player' in event)) {
    const record = event.type === 'goal' ? recordGoal : recordTeamTimeout;
    phone.dispatch(record(event.side));
    return;
  }
  phone.dispatch(recordPunishment(event, event.type));
  const blueCardNotice = phone.getNotice();
  if (event.withReport && blueCardNotice) {
    phone.dispatch(runNoticeAction(blueCardNotice));
  }
}

async function playPeriods(
  phone: SimulatedPhone,
  {events, periodLengthsMs}: MatchLog,
): Promise<void> {
  const restartEvent = events[Math.floor(events.length / 2)];
  for (const [index, lengthMs] of periodLengthsMs.entries()) {
    if (index > 0) {
      phone.dispatch(goToNextPeriod());
    }
    let clockMs = 0;
    for (const event of events.filter(({period}) => period === index + 1)) {
      runClock(phone, event.clockMs - clockMs);
      clockMs = event.clockMs;
      if (event === restartEvent) {
        await phone.restartApp();
      }
      recordEvent(phone, event);
    }
    runClock(phone, lengthMs - clockMs);
    phone.dispatch(stopMatchClock());
  }
}

function playShootout(
  phone: SimulatedPhone,
  {shootout: throws}: MatchLog,
): void {
  for (const {side, scored} of throws ?? []) {
    const {shootout} = phone.getMatch();
    if (shootout === null) {
      phone.dispatch(beginShootout(side));
    } else if (getNextThrowSide(shootout) !== side) {
      phone.dispatch(matchActions.nextThrowSideOverridden(side));
    }
    phone.dispatch(recordThrow(scored));
  }
}

/**
 * Plays `log` with a restart on a running clock halfway through its events,
 * resets, restarts again and returns the match from the history, or null.
 */
export async function playMatch(log: MatchLog): Promise<Match | null> {
  const phone = await launchPhone();
  phone.dispatch(
    matchActions.detailsChanged({
      matchFormat: getMatchFormat(log),
      teamNames: {home: '', away: ''},
    }),
  );
  await playPeriods(phone, log);
  playShootout(phone, log);
  phone.dispatch(resetMatch());
  await phone.restartApp();

  const keys = await phone.dispatch(listPastMatchKeys());
  const [entry] = await phone.dispatch(readPastMatches(keys));
  return entry?.match ?? null;
}
