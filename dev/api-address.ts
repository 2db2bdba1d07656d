import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { configuredApiUrl } from '@/services/api-address';

const API_PORT = 4000;

/** The configured address, or else the machine that served this build. */
export const devApiUrl = (): string => {
    if (process.env.EXPO_PUBLIC_API_URL) return configuredApiUrl();
    const served = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
    return `http://${new URL(`http://${served ?? 'localhost'}`).hostname}:${API_PORT}`;
};
