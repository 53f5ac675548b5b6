import {lruMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';

import {useRuntime} from 'data/RuntimeContext';
import {useTranslation} from 'i18n';

export interface DateFormatter {
  /** "Today", "Yesterday", or the date, with its year if that is not the current one. */
  formatDay(timestamp: number): string;
  formatTimeOfDay(timestamp: number): string;
}

const DAY_OPTIONS = {weekday: 'long', day: 'numeric', month: 'long'} as const;

/** Creating a format takes far longer than using it. */
const getDateFormats = lruMemoize(
  (locale: string, uses24HourClock: boolean) => ({
    dayFormat: new Intl.DateTimeFormat(locale, DAY_OPTIONS),
    dayAndYearFormat: new Intl.DateTimeFormat(locale, {
      ...DAY_OPTIONS,
      year: 'numeric',
    }),
    timeFormat: new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
  }),
);

export function useDateFormatter(): DateFormatter {
  const {t, locale} = useTranslation();
  const {timeSource, localeReader} = useRuntime().services;

  return useMemo(() => {
    const {dayFormat, dayAndYearFormat, timeFormat} = getDateFormats(
      locale,
      localeReader.uses24HourClock(),
    );
    return {
      formatDay(timestamp) {
        const date = new Date(timestamp);
        const today = new Date(timeSource.getNowMs());
        const yesterday = new Date(
          today.getFullYear(),
          today.getMonth(),
          today.getDate() - 1,
        );
        switch (date.toDateString()) {
          case today.toDateString():
            return t('history.today');
          case yesterday.toDateString():
            return t('history.yesterday');
          default:
            return (
              date.getFullYear() === today.getFullYear()
                ? dayFormat
                : dayAndYearFormat
            ).format(date);
        }
      },
      formatTimeOfDay: timestamp => timeFormat.format(timestamp),
    };
  }, [t, locale, timeSource, localeReader]);
}
