import { useNow } from '@/contexts/NowProvider';
import { useTripStore } from '@/contexts/storesContext';

/** Returns the departure that the rider set, or else the current minute. */
export function useDepartAt(): Date {
  const now = useNow();
  return useTripStore((state) => state.departAt) ?? now;
}
