// Must precede socket.io-client, which keeps the WebSocket class that it finds when it loads.
import './preview/interceptNetwork';

import { registerRootComponent } from 'expo';

import { loadFonts } from './preview/fonts';
import { applyLaunchOptions } from './preview/launchOptions';
import { Preview } from './preview/Preview';

void Promise.all([applyLaunchOptions(), loadFonts()]).then(() => registerRootComponent(Preview));
