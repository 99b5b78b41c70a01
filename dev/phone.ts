// The entry of debug builds: the phone's services, with stand-ins for the store and the ads.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from '../App';
import type { Services } from '../src/services';
import { deviceServices } from '../src/services/device';
import { createBannerStandIn } from './standIns/banner';
import { createBillingStandIn } from './standIns/billing';

const services: Services = {
  ...deviceServices,
  billing: createBillingStandIn(() => 'purchased', createAsyncStorage('billing-stand-in')),
  AdBanner: createBannerStandIn(() => 'shown'),
};

registerRootComponent(() => createElement(App, { services }));
