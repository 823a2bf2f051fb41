import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';

/** Replaces the result list before the rider types, or when nothing matches. */
export function SearchMessage({
  kind,
  header,
}: {
  kind: 'prompt' | 'noResults';
  header?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScrollView keyboardShouldPersistTaps="handled">
      {header}
      <EmptyState
        icon={kind === 'prompt' ? 'search' : 'help-circle-outline'}
        title={t(`search.${kind}.title`)}
        message={t(`search.${kind}.message`)}
      />
    </ScreenScrollView>
  );
}
