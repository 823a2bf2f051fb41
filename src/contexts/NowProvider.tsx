import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { MS_PER_MINUTE } from '@/constants/timeUnits';
import { truncateToMinute } from '@/services/schedule/truncateToMinute';

import { useServices } from './servicesContext';
import { useRequiredContext } from './useRequiredContext';

const NowContext = createContext<Date | null>(null);

/** Reads the clock at every minute boundary, and whenever the app returns to the foreground. */
export function NowProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, subscribeToResume } = useServices();
  const [minuteTimestamp, setMinuteTimestamp] = useState(() =>
    truncateToMinute(clock.getNow().getTime()),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function readClock(): void {
      const timestamp = clock.getNow().getTime();
      const currentMinute = truncateToMinute(timestamp);
      setMinuteTimestamp(currentMinute);
      clearTimeout(timer);
      timer = setTimeout(readClock, currentMinute + MS_PER_MINUTE - timestamp);
    }

    readClock();
    const unsubscribe = subscribeToResume(readClock);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, subscribeToResume]);

  const now = useMemo(() => new Date(minuteTimestamp), [minuteTimestamp]);
  return <NowContext value={now}>{children}</NowContext>;
}

/** Returns the current time truncated to the minute. The same object until the minute changes. */
export function useNow(): Date {
  return useRequiredContext(NowContext, 'NowContext');
}
