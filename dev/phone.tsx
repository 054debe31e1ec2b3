import 'react-native-get-random-values';
// Sets `location` to Metro's URL.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { buildAppConfig, getDevEndpoints } from './endpoints';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeControls } from './fakes/fakeControls';
import { createHttpStoreState } from './fakes/storeState';

const endpoints = getDevEndpoints(location.hostname);
const nativeServices = createNativeServices(buildAppConfig(endpoints));
const storeState = createHttpStoreState(endpoints.standInsUrl);
const billing = createFakeBilling(createFakeControls(), storeState, nativeServices.keychain);
const services = { ...nativeServices, billing };

registerRootComponent(() => <App services={services} />);
