import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ToastHost } from '@/components/common/ToastHost';

// Each screen hosts the toast, because a native modal covers views outside the navigator.
function FocusedToastHost(): ReactNode {
  return useIsFocused() ? <ToastHost /> : null;
}

/** Value for a navigator's `screenLayout` prop. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <FocusedToastHost />
    </>
  );
}
