import { QueryClient } from '@tanstack/react-query';

// Reads are mostly of this device's files, so nothing pauses offline. The runners do the retrying.
export const createQueryClient = (): QueryClient =>
    new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
            mutations: { networkMode: 'always' },
        },
    });
