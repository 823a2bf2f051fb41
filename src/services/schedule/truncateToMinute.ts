import { MS_PER_MINUTE } from '@/constants/timeUnits';

export function truncateToMinute(epochMs: number): number {
  return Math.floor(epochMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}
