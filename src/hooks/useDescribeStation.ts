import { useTranslation } from 'react-i18next';

import type { Station } from '@/models/station';
import { isStepFree } from '@/services/network/networkQueries';

import { useDescribeLines } from './useDescribeLines';

/** Returns a function that names a station for screen readers: `Sol, Lines 1, 2, 3, Step-free`. */
export function useDescribeStation(): (station: Station, details?: readonly string[]) => string {
  const { t } = useTranslation();
  const describeLines = useDescribeLines();
  return (station, details = []) => {
    const accessDetails = isStepFree(station) ? [t('common.stepFree')] : [];
    return [station.name, describeLines(station.lineIds), ...accessDetails, ...details].join(', ');
  };
}
