import type { ReactNode } from 'react';

import { ClosureBanner } from '@/components/station/ClosureBanner';
import { useNetwork } from '@/contexts/networkContext';
import { useDepartAt } from '@/hooks/useDepartAt';
import type { Closure } from '@/models/schedule';
import { getServiceTime } from '@/services/schedule/serviceDay';

interface ClosureNoticesProps {
  closures: Closure[];
  title?: string;
}

/** One banner per closure, with its status on the service day of the departure. */
export function ClosureNotices({ closures, title }: ClosureNoticesProps): ReactNode {
  const { date } = getServiceTime(useNetwork(), useDepartAt());
  return closures.map((closure) => (
    <ClosureBanner key={closure.id} closure={closure} date={date} title={title} />
  ));
}
