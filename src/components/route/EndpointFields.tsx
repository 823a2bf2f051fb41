import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useTripStore } from '@/contexts/storesContext';
import type { EndpointKind } from '@/models/trip';
import { getStation } from '@/services/network/networkQueries';
import { playSelectionHaptic } from '@/utils/haptics';

function EndpointField({ kind }: { kind: EndpointKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const network = useNetwork();
  const stationId = useTripStore((state) => state.endpoints[kind]);
  const text = stationId
    ? getStation(network, stationId).name
    : t(`route.endpoints.${kind}.placeholder`);
  return (
    <AppPressable
      testID={`${kind}-field`}
      aria-label={`${t(`route.endpoints.${kind}.label`)}: ${text}`}
      onPress={() => navigation.navigate('StationPicker', { purpose: kind })}
      style={styles.field}
    >
      {kind === 'origin' ? (
        <Icon name="radio-button-on" colour="accent" />
      ) : (
        <Icon name="location" colour="error" />
      )}
      <AppText
        variant={stationId ? 'bodyStrong' : 'body'}
        colour={stationId ? 'text' : 'textSecondary'}
        style={styles.flexible}
      >
        {text}
      </AppText>
    </AppPressable>
  );
}

/** Stacked origin and destination fields with a swap button. */
export function EndpointFields(): ReactNode {
  const { t } = useTranslation();
  const { origin, destination } = useTripStore((state) => state.endpoints);
  const updateEndpoints = useTripStore((state) => state.updateEndpoints);

  function swapEndpoints(): void {
    playSelectionHaptic();
    updateEndpoints({ origin: destination, destination: origin });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.flexible}>
        <EndpointField kind="origin" />
        <Divider />
        <EndpointField kind="destination" />
      </View>
      <IconButton
        icon="swap-vertical"
        label={t('route.swap')}
        colour="accent"
        background="accentTint"
        disabled={!origin && !destination}
        onPress={swapEndpoints}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingRight: SPACING.md },
  flexible: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md + SPACING.xxs,
  },
});
