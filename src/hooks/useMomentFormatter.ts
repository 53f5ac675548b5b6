import {useMemo} from 'react';

import {useMatchSelector, useSetting} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {getPeriodOffsetMs} from 'rules/periods';
import {formatClock} from 'rules/time';
import type {MatchFormat, Moment} from 'rules/types';

export interface MomentFormatter {
  /** The displayed time at which `period` starts. */
  getDisplayOffsetMs(period: number): number;
  /** "19:02" */
  formatTime(moment: Moment): string;
  /** "P2" */
  formatPeriod(period: number): string;
  /** "P2 19:02", or "19:02" if the period is `impliedPeriod`. */
  formatMoment(moment: Moment, impliedPeriod?: number): string;
}

/** Every displayed match time passes through this, so all follow `continuousClock`. */
export function useMomentFormatter(format: MatchFormat): MomentFormatter {
  const {t} = useTranslation();
  const isContinuous = useSetting('continuousClock');

  return useMemo(() => {
    const formatter: MomentFormatter = {
      getDisplayOffsetMs: period =>
        isContinuous ? getPeriodOffsetMs(format, period) : 0,
      formatTime: ({period, clockMs}) =>
        formatClock(formatter.getDisplayOffsetMs(period) + clockMs),
      formatPeriod: period => t('period.short', {period}),
      formatMoment: (moment, impliedPeriod) =>
        moment.period === impliedPeriod
          ? formatter.formatTime(moment)
          : `${formatter.formatPeriod(moment.period)} ${formatter.formatTime(moment)}`,
    };
    return formatter;
  }, [format, isContinuous, t]);
}

export function useCurrentMomentFormatter(): MomentFormatter {
  return useMomentFormatter(useMatchSelector(match => match.matchFormat));
}
