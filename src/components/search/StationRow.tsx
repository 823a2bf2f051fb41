import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { useDescribeStation } from '@/hooks/useDescribeStation';
import type { StationId } from '@/models/identifiers';
import type { Station } from '@/models/station';

import { BadgedLabel } from './BadgedLabel';
import { StationName } from './StationName';

interface StationRowProps extends AccessibilityProps {
  station: Station;
  subtitle?: string;
  leading?: ReactNode;
  onSelect(stationId: StationId): void;
}

export function StationRow({
  station,
  subtitle,
  onSelect,
  ...rowProps
}: StationRowProps): ReactNode {
  const describeStation = useDescribeStation();
  return (
    <ListRow
      aria-label={describeStation(station, subtitle === undefined ? [] : [subtitle])}
      title={
        <BadgedLabel lineIds={station.lineIds}>
          <StationName station={station} />
        </BadgedLabel>
      }
      subtitle={subtitle}
      onPress={() => onSelect(station.id)}
      {...rowProps}
    />
  );
}
