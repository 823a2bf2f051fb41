import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/contexts/networkContext';
import { useServices } from '@/contexts/servicesContext';
import { getZonedDateTime } from '@/services/schedule/zonedTime';

/**
 * Returns a function that labels an instant on the network's clock and on the phone's. The
 * function returns null when the two clocks agree.
 */
export function useDescribeBothClocks(): (instant: Date) => string | null {
  const { t } = useTranslation();
  const { timeZone } = useNetwork().meta;
  const { clock } = useServices();
  return (instant) => {
    const networkTime = getZonedDateTime(instant, timeZone).time;
    const phoneTime = getZonedDateTime(instant, clock.getTimeZone() ?? timeZone).time;
    return networkTime === phoneTime
      ? null
      : t('route.summary.bothClocks', { networkTime, phoneTime });
  };
}
