import { createContext } from 'react';

import type { MetroNetwork } from '@/models/network';

import { useRequiredContext } from './useRequiredContext';

export const NetworkContext = createContext<MetroNetwork | null>(null);

export function useNetwork(): MetroNetwork {
  return useRequiredContext(NetworkContext, 'NetworkContext');
}
