import '@expo/metro-runtime';
// The panels below make styles as they load.
import '~/unistyles';

import { createDeviceServices } from '@/services/device';
import { startApp } from '@/start-app';

import { devApiUrl } from './api-address';
import { createFakeStore } from './app/fake-store';
import { createServerControls } from './app/server-controls';
import { createSlots } from './app/slots';

const device = createDeviceServices();
const apiUrl = devApiUrl();
const server = createServerControls(apiUrl);
const store = createFakeStore(device.openStore('fake-store'), server);

startApp({
    device,
    apiUrl,
    billing: store.billing,
    clock: server.clock,
    slots: createSlots(server, store),
});
