import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/App';
import { createDeviceServices } from '@/platform/createDeviceServices';

// `App` hides the splash screen once the fonts and the dataset have loaded.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
