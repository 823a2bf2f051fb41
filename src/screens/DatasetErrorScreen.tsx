import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';

/** Blocks the app when the bundled dataset fails validation. */
export function DatasetErrorScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle"
          tone="error"
          title={t('common.datasetError.title')}
          message={t('common.datasetError.message')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
