import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

const TICK_INTERVAL_MS = 30_000;

/** The device clock in milliseconds. It updates twice a minute, which keeps relative times and days current. */
export function useCurrentTime(): number {
  const { getCurrentTime } = useServices();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(getCurrentTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getCurrentTime]);

  return currentTime;
}
