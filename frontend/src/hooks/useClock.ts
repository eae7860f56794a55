import { toCalendarDate, type CalendarDate } from '@hubmile/core/calendar/calendarDate';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useApp';

const TICK_MS = 1000;

/** Renders again only when the converted time changes, and only while the screen is focused. */
function useClockValue<Value>(convertTime: (nowMs: number) => Value): Value {
  const { trackingClock } = useServices().device;
  const [value, setValue] = useState(() => convertTime(trackingClock.now()));

  useFocusEffect(
    useCallback(() => {
      const updateValue = () => setValue(convertTime(trackingClock.now()));
      updateValue();
      const timer = setInterval(updateValue, TICK_MS);
      return () => clearInterval(timer);
    }, [convertTime, trackingClock]),
  );
  return value;
}

export function useNow(): number {
  return useClockValue(Number);
}

export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate);
}
