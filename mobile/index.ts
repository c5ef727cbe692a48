import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { nativeServices } from './src/services/native/nativeServices';

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: nativeServices }));
