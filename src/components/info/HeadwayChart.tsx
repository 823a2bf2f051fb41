import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/components/common/LineBadge';
import { ListRow } from '@/components/common/ListRow';
import { ListSection } from '@/components/common/ListSection';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useNow } from '@/contexts/NowProvider';
import { useServiceTime } from '@/hooks/useServiceTime';
import type { Line } from '@/models/line';
import type { DayType } from '@/models/schedule';
import { containsServiceTime } from '@/services/info/headwayBands';
import { getHeadwayBands } from '@/services/schedule/headways';
import { getOpeningStatus } from '@/services/schedule/openingHours';
import { getLineColours } from '@/utils/lineColours';

import { HeadwayBar } from './HeadwayBar';

interface HeadwayChartProps {
  /** Sections of one line. Their bars share a scale. */
  sections: readonly Line[];
  dayType: DayType;
}

/** One card per section, with one bar per time band. */
export function HeadwayChart({ sections, dayType }: HeadwayChartProps): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const serviceTime = useServiceTime();
  const { isOpen } = getOpeningStatus(network, useNow());
  const sectionBands = sections.map((line) => getHeadwayBands(network, line.id, dayType));
  const maxMinutes = Math.max(...sectionBands.flat().map((band) => band.minutes));
  return sections.map((line, index) => (
    <ListSection
      key={line.id}
      footer={t(
        index < sections.length - 1 ? 'info.intervals.sectionsNote' : 'info.intervals.note',
      )}
    >
      <ListRow
        accessible
        role="heading"
        title={line.name}
        leading={<LineBadge line={line} size="large" />}
      />
      <View style={styles.bars}>
        {sectionBands[index].map((band) => (
          <HeadwayBar
            key={band.fromTime}
            band={band}
            maxMinutes={maxMinutes}
            colour={getLineColours(line.colour).stroke}
            isCurrent={isOpen && containsServiceTime(band, serviceTime)}
          />
        ))}
      </View>
    </ListSection>
  ));
}

const styles = StyleSheet.create({
  bars: { padding: SPACING.sm },
});
