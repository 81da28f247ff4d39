import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/createDeviceServices';

// Android's widget task also loads this file, so nothing here may open the database.
const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
