import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/contexts/servicesContext';
import { acquirePosition, type PositionResult } from '@/services/nearby/acquirePosition';

/** A pedestrian covers about 80 m in this time. */
const MAX_RESULT_AGE_MS = 60_000;

interface PositionRequest {
  /** Null while the request is pending. */
  outcome: { status: PositionResult['status']; timestamp: number } | null;
}

interface PositionState {
  /** Result of the last completed request, kept while `isLocating`. Null before the first. */
  result: PositionResult | null;
  isLocating: boolean;
}

/**
 * Acquires the position when the screen gains the focus or the app resumes on it, unless the last
 * result is recent. After a denial, only `refreshPosition` shows the permission prompt again.
 */
export function usePosition(): PositionState & { refreshPosition(): Promise<void> } {
  const { clock, location, subscribeToResume } = useServices();
  const [state, setState] = useState<PositionState>({ result: null, isLocating: true });
  const latestRequest = useRef<PositionRequest | null>(null);

  const requestPosition = useCallback(
    async (options: { canPrompt: boolean }) => {
      const request: PositionRequest = { outcome: null };
      latestRequest.current = request;
      setState((previous) => ({ ...previous, isLocating: true }));
      const result = await acquirePosition(location, options);
      request.outcome = { status: result.status, timestamp: clock.getNow().getTime() };
      if (latestRequest.current === request) {
        setState({ result, isLocating: false });
      }
    },
    [clock, location],
  );

  // Closing Android's permission dialog resumes the app, so prompting after a denial would loop.
  const revalidatePosition = useCallback(() => {
    if (latestRequest.current === null) {
      void requestPosition({ canPrompt: true });
      return;
    }
    const { outcome } = latestRequest.current;
    if (outcome === null) {
      return;
    }
    const dependsOnSettings = outcome.status === 'denied' || outcome.status === 'disabled';
    const isStale = clock.getNow().getTime() - outcome.timestamp >= MAX_RESULT_AGE_MS;
    if (dependsOnSettings || isStale) {
      void requestPosition({ canPrompt: outcome.status !== 'denied' });
    }
  }, [clock, requestPosition]);

  useFocusEffect(
    useCallback(() => {
      revalidatePosition();
      return subscribeToResume(revalidatePosition);
    }, [revalidatePosition, subscribeToResume]),
  );

  return { ...state, refreshPosition: () => requestPosition({ canPrompt: true }) };
}
