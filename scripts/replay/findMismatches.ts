import {getTimeline, isPunishment} from 'rules/events';
import {
  countByType,
  getPunishedPlayers,
  type PlayerReference,
  type PunishmentCounts,
} from 'rules/punishments';
import {getMatchSummary} from 'rules/summary';
import {
  PUNISHMENT_TYPES,
  SIDES,
  type Match,
  type MatchEvent,
  type Score,
} from 'rules/types';

import type {LogEvent, MatchLog} from './matchLog';

/** Comparable texts, by the name under which a mismatch is reported. */
type Figures = Map<string, string>;

function formatScore(score: Score | null): string {
  return score === null ? 'none' : `${score.home}:${score.away}`;
}

function compareFigures(expected: Figures, actual: Figures): string[] {
  const names = new Set([...expected.keys(), ...actual.keys()]);
  return Array.from(names)
    .filter(name => expected.get(name) !== actual.get(name))
    .map(
      name =>
        `${name}: expected ${expected.get(name) ?? 0}, actual ${actual.get(name) ?? 0}`,
    );
}

function listScoreFigures(
  halfTimeScore: Score | null,
  finalScore: Score,
): Figures {
  return new Map([
    ['halfTimeScore', formatScore(halfTimeScore)],
    ['finalScore', formatScore(finalScore)],
  ]);
}

function listTotalFigures(
  totals: readonly (PlayerReference & PunishmentCounts)[],
): Figures {
  return new Map(
    totals.flatMap(total =>
      PUNISHMENT_TYPES.filter(type => total[type] > 0).map(
        type =>
          [
            `${type} total of ${total.side} #${total.player}`,
            String(total[type]),
          ] as const,
      ),
    ),
  );
}

function getPlayerTotals(match: Match): (PlayerReference & PunishmentCounts)[] {
  return SIDES.flatMap(side => getPunishedPlayers(match.punishments, side)).map(
    ({side, player, punishments}) => ({
      side,
      player,
      ...countByType(punishments),
    }),
  );
}

function toLogEvent(event: MatchEvent): LogEvent {
  return isPunishment(event)
    ? {...event, withReport: event.hasWrittenReport}
    : event;
}

function listEventFigures(events: readonly LogEvent[]): Figures {
  const figures: Figures = new Map();
  for (const event of events) {
    const offender =
      'player' in event
        ? ` #${event.player}${event.withReport ? ' with report' : ''}`
        : '';
    const name = `${event.type} of ${event.side}${offender} in period ${event.period} at ${event.clockMs} ms`;
    figures.set(name, String(Number(figures.get(name) ?? 0) + 1));
  }
  return figures;
}

/** Compares the summary of `match` with `log.expected`, and its timeline with `log.events`. */
export function findMismatches(
  {expected, events}: MatchLog,
  match: Match,
): string[] {
  const {halfTimeScore, officialScore} = getMatchSummary(match);
  const timeline = getTimeline(match).map(({event}) => toLogEvent(event));
  const totalMismatches = expected.punishmentTotals
    ? compareFigures(
        listTotalFigures(expected.punishmentTotals),
        listTotalFigures(getPlayerTotals(match)),
      )
    : [];
  return [
    ...compareFigures(
      listScoreFigures(expected.halfTimeScore, expected.finalScore),
      listScoreFigures(halfTimeScore, officialScore),
    ),
    ...totalMismatches,
    ...compareFigures(listEventFigures(events), listEventFigures(timeline)),
  ];
}
