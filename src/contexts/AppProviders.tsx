import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MetroNetwork } from '@/models/network';
import type { AppServices } from '@/platform/appServices';
import { createStores } from '@/stores/createStores';

import { NetworkContext } from './networkContext';
import { NowProvider } from './NowProvider';
import { ServicesContext } from './servicesContext';
import { StoresContext } from './storesContext';

interface AppProvidersProps extends PropsWithChildren {
  services: AppServices;
  network: MetroNetwork;
}

/** Provides the device services, the network, the stores and the current time. */
export function AppProviders({ services, network, children }: AppProvidersProps): ReactNode {
  const { i18n } = useTranslation();
  const [stores] = useState(() =>
    createStores(services, network, () => i18n.t('common.saveFailed')),
  );
  return (
    <ServicesContext value={services}>
      <NetworkContext value={network}>
        <StoresContext value={stores}>
          <NowProvider>{children}</NowProvider>
        </StoresContext>
      </NetworkContext>
    </ServicesContext>
  );
}
