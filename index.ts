import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/services/native';
import { readBuildConfig } from './src/services/native/buildConfig';

const services = createNativeServices(readBuildConfig());

registerRootComponent(() => createElement(App, { services }));
