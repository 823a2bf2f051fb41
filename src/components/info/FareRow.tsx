import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/station/Tag';
import { useLanguage } from '@/hooks/useLanguage';
import type { FareProduct } from '@/models/fare';
import { formatPrice } from '@/utils/format';

import { ValueRow } from './ValueRow';

export function FareRow({ product }: { product: FareProduct }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, description, zones, priceCents } = product;
  const zonesLabel = t(zones.includes('–') ? 'info.fares.zoneRange' : 'station.zone', {
    zone: zones,
  });
  const hasZonesInName = name[language].toLowerCase().includes(zonesLabel.toLowerCase());
  return (
    <ValueRow
      title={name[language]}
      subtitle={description[language]}
      value={priceCents === 0 ? t('info.fares.free') : formatPrice(priceCents, language)}
    >
      {zones !== '' && !hasZonesInName && <Tag label={zonesLabel} />}
    </ValueRow>
  );
}
