import { useCallback, useEffect, useState } from 'react';
import { type LocalDateTime, parseLocalDate } from '../domain/localDate';
import { useServices } from './contexts';
import { useOnForeground } from './useOnForeground';

/** The local time, updated at the start of each minute and on returning to the foreground. */
export function useNow(): LocalDateTime {
  const { clock } = useServices();
  // An object, so that a timer that fires within the same second still schedules the next one.
  const [reading, setReading] = useState(() => ({ now: clock.getNow() }));
  const readClock = useCallback(() => setReading({ now: clock.getNow() }), [clock]);

  useOnForeground(readClock);

  useEffect(() => {
    const secondsToNextMinute = 60 - parseLocalDate(reading.now).second();
    const timeoutId = setTimeout(readClock, secondsToNextMinute * 1000);
    return () => clearTimeout(timeoutId);
  }, [reading, readClock]);

  return reading.now;
}
