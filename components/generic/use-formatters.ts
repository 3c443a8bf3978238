import {createSelector} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';

import {createFormatters} from '../../models/formatters';
import type {Formatters} from '../../models/formatters';
import {createObservedAt} from '../../models/observed-at';
import {useAppSelector} from '../../store/hooks';
import {selectLanguageTag, selectUnits} from '../../store/selectors';

const DAY_MS = 86_400_000;

const selectFormatters = createSelector(
  [selectLanguageTag, selectUnits],
  createFormatters,
);

export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}

function parseCalendarDate(text: string): Date {
  return new Date(text.slice(0, 'YYYY-MM-DD'.length));
}

/** Returns a function that formats a local date as "Today", "Yesterday", "15 Aug" or "15 Aug 2025". */
export function useRelativeDateFormatter(): (
  text: string,
  isYearKnown?: boolean,
) => string {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (text, isYearKnown = false) => {
    const date = parseCalendarDate(text);
    const today = parseCalendarDate(createObservedAt(Date.now()));
    const ageDays = (today.getTime() - date.getTime()) / DAY_MS;
    if (ageDays === 0 || ageDays === 1) {
      return t(ageDays === 0 ? 'common.today' : 'common.yesterday');
    }
    const isCurrentYear = date.getUTCFullYear() === today.getUTCFullYear();
    return formatDate(text, isYearKnown || isCurrentYear ? 'dayMonth' : 'date');
  };
}
