import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/contexts/networkContext';
import type { LineId } from '@/models/identifiers';
import { getDistinctLines } from '@/services/network/networkQueries';

/** Returns a function that names lines for screen readers, such as `Lines 1, 2, 3`. */
export function useDescribeLines(): (lineIds: readonly LineId[]) => string {
  const { t } = useTranslation();
  const network = useNetwork();
  return (lineIds) => {
    const names = getDistinctLines(network, lineIds).map((line) => line.shortName);
    return t('common.lines', { count: names.length, names: names.join(', ') });
  };
}
