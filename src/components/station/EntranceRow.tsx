import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useMapHandoff } from '@/hooks/useMapHandoff';
import type { Access, AccessKind } from '@/models/station';

import { IconLabel } from './IconLabel';

const ACCESS_ICONS: Record<AccessKind, IconName> = {
  street: 'enter-outline',
  lift: 'lift',
  escalator: 'escalator',
};

/** Row for a `ListSection`. An entrance with coordinates has its own walking handoff. */
export function EntranceRow({ access }: { access: Access }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const openMapApp = useMapHandoff();
  const { name, address, kind, stepFree, lat, lon } = access;
  // An entrance that is named after its street needs only the address.
  const [title, subtitle] = address?.startsWith(name) ? [address] : [name, address ?? undefined];
  const fullName = subtitle === undefined ? title : `${title}, ${subtitle}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={
        !isLargeText && (
          <IconTile name={ACCESS_ICONS[kind]} tone={stepFree ? 'success' : 'accent'} />
        )
      }
      trailing={
        lat !== null &&
        lon !== null && (
          <IconButton
            icon="walk"
            label={t('station.walkToEntrance', { name: fullName })}
            colour="accent"
            background="accentTint"
            onPress={() => openMapApp('directions', { name: fullName, lat, lon })}
          />
        )
      }
    >
      <View style={styles.attributes}>
        <AppText variant="detail" colour="textSecondary">
          {t(`station.accessKinds.${kind}`)}
        </AppText>
        {stepFree && <IconLabel icon="wheelchair" label={t('common.stepFree')} colour="success" />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  attributes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
