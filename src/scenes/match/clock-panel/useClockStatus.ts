import {lruMemoize} from '@reduxjs/toolkit';

import {SEGMENT_COUNT} from 'components/SegmentBar';
import {useTimedValue} from 'data/RuntimeContext';
import {useTranslation, type Translate} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {getClockMs, getClockPhase} from 'rules/clock';
import {getPeriodLengthMs} from 'rules/periods';
import {
  getStoppageLengthMs,
  getStoppageRemainingMs,
  getTimeoutSide,
} from 'rules/stoppage';
import {
  ceilToSecond,
  floorToSecond,
  formatClock,
  formatCountdown,
} from 'rules/time';
import type {Match} from 'rules/types';
import {clockColors, colors} from 'theme/colors';

export interface ClockStatus {
  label: string;
  /** The time left, the overrun or the stoppage's countdown. */
  timeText: string;
  color: string;
  isTimeEmphasized: boolean;
  filledSegmentCount: number;
}

function countSegments(partMs: number, wholeMs: number): number {
  return Math.ceil((SEGMENT_COUNT * partMs) / wholeMs);
}

export function getClockStatus(
  t: Translate,
  match: Match,
  nowMs: number,
): ClockStatus {
  const phase = getClockPhase(match);
  const emphasis = {color: colors.caution, isTimeEmphasized: true};

  const stoppageMs = ceilToSecond(getStoppageRemainingMs(match, nowMs));
  if (stoppageMs > 0) {
    const side = getTimeoutSide(match);
    return {
      ...emphasis,
      label: side
        ? t('clock.teamTimeout', {team: getTeamName(t, match.teams[side])})
        : t('clock.break'),
      timeText: formatCountdown(stoppageMs),
      filledSegmentCount: countSegments(stoppageMs, getStoppageLengthMs(match)),
    };
  }

  const clockMs = floorToSecond(getClockMs(match, nowMs));
  const lengthMs = getPeriodLengthMs(match.matchFormat, match.period);
  if (clockMs >= lengthMs) {
    return {
      ...emphasis,
      label: t(match.running ? 'clock.timeUp' : 'clock.timeUpStopped'),
      timeText: `+${formatCountdown(clockMs - lengthMs)}`,
      filledSegmentCount: SEGMENT_COUNT,
    };
  }

  return {
    label: t(`clock.${phase}`),
    timeText:
      phase === 'idle'
        ? ''
        : t('clock.timeLeft', {time: formatClock(lengthMs - clockMs)}),
    color: clockColors[phase],
    isTimeEmphasized: false,
    filledSegmentCount: countSegments(clockMs, lengthMs),
  };
}

/** Every field of one tick shares one computation. */
const getCachedClockStatus = lruMemoize(getClockStatus);

function useStatusField<Key extends keyof ClockStatus>(
  key: Key,
): ClockStatus[Key] {
  const {t} = useTranslation();
  return useTimedValue(
    (match, nowMs) => getCachedClockStatus(t, match, nowMs)[key],
  );
}

/** Renders its component only when a displayed part of the status changes. */
export function useClockStatus(): ClockStatus {
  return {
    label: useStatusField('label'),
    timeText: useStatusField('timeText'),
    color: useStatusField('color'),
    isTimeEmphasized: useStatusField('isTimeEmphasized'),
    filledSegmentCount: useStatusField('filledSegmentCount'),
  };
}
