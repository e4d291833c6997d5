import { registerRootComponent } from 'expo';

import { App } from '~/App';
import { createDeviceServices } from '~/infrastructure/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
