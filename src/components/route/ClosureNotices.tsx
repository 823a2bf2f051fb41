import type { ReactNode } from 'react';

import { ClosureBanner } from '@/components/station/ClosureBanner';
import { useNetwork } from '@/contexts/networkContext';
import type { Closure } from '@/models/schedule';
import { getServiceTime } from '@/services/schedule/serviceDay';

interface ClosureNoticesProps {
  closures: Closure[];
  /** When the rider can first board. */
  startAt: Date;
  title?: string;
}

/** One banner per closure, with its status on the service day of `startAt`. */
export function ClosureNotices({ closures, startAt, title }: ClosureNoticesProps): ReactNode {
  const { date } = getServiceTime(useNetwork(), startAt);
  return closures.map((closure) => (
    <ClosureBanner key={closure.id} closure={closure} date={date} title={title} />
  ));
}
