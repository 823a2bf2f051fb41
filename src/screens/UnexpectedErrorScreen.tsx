import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';

/** Fallback of the app's error boundary. */
export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="warning"
          tone="warning"
          title={t('common.unexpectedError.title')}
          message={t('common.unexpectedError.message')}
        >
          <Button variant="filled" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
