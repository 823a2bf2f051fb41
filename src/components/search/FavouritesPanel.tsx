import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SPACING } from '@/constants/theme';
import { useFavouritesStore } from '@/contexts/storesContext';
import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import { MAX_FAVOURITE_COUNT } from '@/models/favourite';

import { FavouriteList } from './FavouriteList';

/** The Favourites segment of the Search tab. */
export function FavouritesPanel({ onFindStation }: { onFindStation(): void }): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavouritesStore((state) => state.favourites);
  const { clearFavourites } = useFavouriteActions();
  const [isEditing, setIsEditing] = useState(false);

  if (favourites.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="star-outline"
          title={t('favourites.empty.title')}
          message={t('favourites.empty.message')}
        >
          <Button variant="filled" label={t('favourites.empty.action')} onPress={onFindStation} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  const footer = (
    <View style={styles.footer}>
      {!isEditing && (
        <AppText variant="detail" colour="textSecondary" style={styles.hint}>
          {t('favourites.hint')}
        </AppText>
      )}
      <Button
        variant="destructive"
        label={t('favourites.clear.action')}
        onPress={clearFavourites}
      />
    </View>
  );

  return (
    <>
      <View style={styles.toolbar}>
        <AppText variant="label" colour="textSecondary" style={styles.count}>
          {t('favourites.count', { total: favourites.length, limit: MAX_FAVOURITE_COUNT })}
        </AppText>
        <Button
          variant="plain"
          label={t(isEditing ? 'common.done' : 'favourites.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      <FavouriteList favourites={favourites} isEditing={isEditing} footer={footer} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginHorizontal: SPACING.lg,
  },
  count: { flex: 1, paddingLeft: SPACING.lg },
  footer: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
  hint: { textAlign: 'center' },
});
