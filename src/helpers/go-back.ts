import { router } from 'expo-router';

import { paths } from './paths';

export const goBack = (): void =>
    router.canGoBack() ? router.back() : router.replace(paths.library);
