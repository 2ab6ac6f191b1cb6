import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { convertToCalendarDate } from '../utils/calendarDate.js';
import createRequiredContext from './createRequiredContext.js';
import { useDependencies } from './DependenciesContext.js';

const [TodayContext, useToday] = createRequiredContext('TodayProvider');
export { useToday };

/** Provides the local calendar date, updated at midnight and on return to the foreground. */
export function TodayProvider({ children }) {
  const { getCurrentTime } = useDependencies();
  const [today, setToday] = useState(() => convertToCalendarDate(getCurrentTime()));

  useEffect(() => {
    let midnightTimer;

    function scheduleMidnightUpdate() {
      const now = getCurrentTime();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateToday, startOfDay(addDays(now, 1)) - now);
    }

    function updateToday() {
      setToday(convertToCalendarDate(getCurrentTime()));
      scheduleMidnightUpdate();
    }

    scheduleMidnightUpdate();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [getCurrentTime]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
