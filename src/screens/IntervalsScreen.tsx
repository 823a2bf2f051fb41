import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SegmentedPicker } from '@/components/common/SegmentedPicker';
import { StackHeader } from '@/components/common/StackHeader';
import { ClosuresSection } from '@/components/info/ClosuresSection';
import { HeadwayChart } from '@/components/info/HeadwayChart';
import { LinePicker } from '@/components/info/LinePicker';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useServiceTime } from '@/hooks/useServiceTime';
import { DAY_TYPES, type DayType } from '@/models/schedule';

export function IntervalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { lines } = useNetwork();
  const today = useServiceTime();
  const [shortName, setShortName] = useState(lines[0].shortName);
  const [dayType, setDayType] = useState(today.dayType);
  const sections = lines.filter((line) => line.shortName === shortName);
  return (
    <Screen>
      <StackHeader title={t('info.intervals.title')} />
      <ScreenScrollView>
        <View style={styles.pickers}>
          <LinePicker selectedShortName={shortName} onChange={setShortName} />
          <SegmentedPicker<DayType>
            label={t('info.intervals.dayTypeLabel')}
            options={DAY_TYPES.map((value) => ({ value, label: t(`info.shortDayTypes.${value}`) }))}
            value={dayType}
            onChange={setDayType}
          />
        </View>
        <HeadwayChart sections={sections} dayType={dayType} />
        <ClosuresSection lineIds={sections.map((line) => line.id)} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: SPACING.md },
});
