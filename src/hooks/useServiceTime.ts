import { useNetwork } from '@/contexts/networkContext';
import { useNow } from '@/contexts/NowProvider';
import { getServiceTime, type ServiceTime } from '@/services/schedule/serviceDay';

/** Returns the current minute as a position within the network's service days. */
export function useServiceTime(): ServiceTime {
  return getServiceTime(useNetwork(), useNow());
}
