import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useSettingsStore, useTripStore } from '@/contexts/storesContext';
import { useDepartAt } from '@/hooks/useDepartAt';
import type { Closure } from '@/models/schedule';

import { ClosureNotices } from './ClosureNotices';

export function NoRouteView({ blockingClosures }: { blockingClosures: Closure[] }): ReactNode {
  const { t } = useTranslation();
  const departAt = useDepartAt();
  const stepFree = useSettingsStore((state) => state.stepFree);
  const hasExcludedLines = useTripStore((state) => state.excludedLineIds.length > 0);
  const setExcludedLineIds = useTripStore((state) => state.setExcludedLineIds);

  function getMessage(): string {
    if (hasExcludedLines) {
      return t('route.noRoute.excludedLines');
    }
    return stepFree && blockingClosures.length === 0
      ? t('route.noRoute.stepFree')
      : t('route.noRoute.message');
  }

  return (
    <>
      <ClosureNotices startAt={departAt} closures={blockingClosures} />
      <EmptyState
        icon="remove-circle"
        tone="warning"
        title={t('route.noRoute.title')}
        message={getMessage()}
      >
        {hasExcludedLines && (
          <Button
            variant="filled"
            label={t('route.noRoute.allowAllLines')}
            onPress={() => setExcludedLineIds([])}
          />
        )}
      </EmptyState>
    </>
  );
}
