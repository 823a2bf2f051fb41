import { useEffect, useState } from 'react';

import type { MetroNetwork } from '@/models/network';
import type { AppServices } from '@/platform/appServices';
import { loadNetwork } from '@/services/database/loadNetwork';

type NetworkLoadState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; network: MetroNetwork };

/** Loads and validates the bundled dataset once. */
export function useNetworkLoader(openDatabase: AppServices['openDatabase']): NetworkLoadState {
  const [state, setState] = useState<NetworkLoadState>({ status: 'loading' });

  useEffect(() => {
    loadNetwork(openDatabase).then(
      (network) => setState({ status: 'loaded', network }),
      (error: unknown) => {
        console.warn('Failed to load the bundled dataset:', error);
        setState({ status: 'failed' });
      },
    );
  }, [openDatabase]);

  return state;
}
