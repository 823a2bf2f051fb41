import type { MetroNetwork } from '@/models/network';
import type { CalendarDate, ClockTime, SpecialHours } from '@/models/schedule';

import { getDayType, getServiceInstant, getServiceMinutes, getServiceTime } from './serviceDay';
import { addDays } from './zonedTime';

/** `specialHours` belongs to the service day of `closesAt` or `opensAt`. */
export type OpeningStatus =
  | { isOpen: true; closesAt: Date; specialHours: SpecialHours | null }
  | { isOpen: false; opensAt: Date; specialHours: SpecialHours | null };

interface DayHours {
  open: ClockTime;
  close: ClockTime;
  specialHours: SpecialHours | null;
}

function getDayHours(network: MetroNetwork, date: CalendarDate): DayHours {
  const specialHours = network.specialHours.find((hours) => hours.date === date) ?? null;
  const dayType = getDayType(network, date);
  const hours = specialHours ?? network.serviceHours.find((row) => row.dayType === dayType);
  if (!hours) {
    throw new Error(`No service hours for day type "${dayType}"`);
  }
  return { open: hours.open, close: hours.close, specialHours };
}

/** The network is open during both the opening minute and the closing minute. */
export function getOpeningStatus(network: MetroNetwork, instant: Date): OpeningStatus {
  const { date, minutes } = getServiceTime(network, instant);
  const { open, close, specialHours } = getDayHours(network, date);
  const hasOpened = minutes >= getServiceMinutes(open);
  if (hasOpened && minutes <= getServiceMinutes(close)) {
    return { isOpen: true, closesAt: getServiceInstant(network, date, close), specialHours };
  }
  const openingDate = hasOpened ? addDays(date, 1) : date;
  const openingHours = getDayHours(network, openingDate);
  return {
    isOpen: false,
    opensAt: getServiceInstant(network, openingDate, openingHours.open),
    specialHours: openingHours.specialHours,
  };
}
