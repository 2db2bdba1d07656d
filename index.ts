import { configuredApiUrl } from '@/services/api-address';
import { noStore } from '@/services/billing';
import { systemClock } from '@/services/clock';
import { createDeviceServices } from '@/services/device';
import { startApp } from '@/start-app';

startApp({
    device: createDeviceServices(),
    apiUrl: configuredApiUrl(),
    billing: noStore,
    clock: systemClock,
});
