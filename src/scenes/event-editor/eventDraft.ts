import type {MomentFormatter} from 'hooks/useMomentFormatter';
import {isPunishment} from 'rules/events';
import type {NumberRange} from 'rules/matchFormat';
import {MAX_PLAYER_NUMBER} from 'rules/punishments';
import {
  floorToSecond,
  formatTwoDigits,
  MINUTE_MS,
  SECOND_MS,
  splitDuration,
} from 'rules/time';
import type {MatchEvent, MatchEventType, Side} from 'rules/types';

export const FIELD_RANGES = {
  playerText: {min: 0, max: MAX_PLAYER_NUMBER},
  minuteText: {min: 0, max: 999},
  secondText: {min: 0, max: 59},
} satisfies Record<string, NumberRange>;

export type NumberFieldName = keyof typeof FIELD_RANGES;

/** Numbers are kept as typed. The time is the displayed one, not `clockMs`. */
export interface EventDraft extends Record<NumberFieldName, string> {
  type: MatchEventType;
  side: Side;
  period: number;
  hasWrittenReport: boolean;
}

type GetOffsetMs = MomentFormatter['getDisplayOffsetMs'];

/** Null unless `text` is a whole number within the range of `fieldName`. */
export function parseField(
  fieldName: NumberFieldName,
  text: string,
): number | null {
  const isValid =
    /^\d+$/.test(text.trim()) && Number(text) <= FIELD_RANGES[fieldName].max;
  return isValid ? Number(text) : null;
}

function getTimeTexts(
  displayedMs: number,
): Pick<EventDraft, 'minuteText' | 'secondText'> {
  const {minutes, seconds} = splitDuration(displayedMs);
  return {
    minuteText: formatTwoDigits(minutes),
    secondText: formatTwoDigits(seconds),
  };
}

/** Null for an invalid field; negative for a time before the start of the period. */
export function getDraftClockMs(
  draft: EventDraft,
  getOffsetMs: GetOffsetMs,
): number | null {
  const minutes = parseField('minuteText', draft.minuteText);
  const seconds = parseField('secondText', draft.secondText);
  if (minutes === null || seconds === null) {
    return null;
  }
  return minutes * MINUTE_MS + seconds * SECOND_MS - getOffsetMs(draft.period);
}

export function createDraft(
  event: MatchEvent,
  getOffsetMs: GetOffsetMs,
): EventDraft {
  return {
    type: event.type,
    side: event.side,
    period: event.period,
    playerText: isPunishment(event) ? String(event.player) : '1',
    hasWrittenReport: isPunishment(event) && event.hasWrittenReport,
    ...getTimeTexts(getOffsetMs(event.period) + event.clockMs),
  };
}

/** Keeps the time within the period, which moves the displayed time of a continuous clock. */
export function changeDraftPeriod(
  draft: EventDraft,
  period: number,
  getOffsetMs: GetOffsetMs,
): EventDraft {
  const clockMs = getDraftClockMs(draft, getOffsetMs);
  return clockMs === null || clockMs < 0
    ? {...draft, period}
    : {...draft, period, ...getTimeTexts(getOffsetMs(period) + clockMs)};
}

/** `original` with the changes of `draft`, or null if a field is invalid. */
export function applyDraft(
  original: MatchEvent,
  draft: EventDraft,
  getOffsetMs: GetOffsetMs,
): MatchEvent | null {
  const {type, side, period, hasWrittenReport} = draft;
  const clockMs = getDraftClockMs(draft, getOffsetMs);
  if (clockMs === null || clockMs < 0) {
    return null;
  }
  const record = {
    id: original.id,
    side,
    period,
    // An unchanged time keeps its fraction of a second, and so its position in the sort order.
    clockMs:
      clockMs === floorToSecond(original.clockMs) ? original.clockMs : clockMs,
    recordedAt: original.recordedAt,
  };
  if (type === 'goal' || type === 'teamTimeout') {
    return {...record, type};
  }
  const player = parseField('playerText', draft.playerText);
  return player === null ? null : {...record, player, type, hasWrittenReport};
}
