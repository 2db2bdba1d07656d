import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';

// Reads are mostly of this device's files, so nothing pauses offline. The runners do the retrying.
const createClient = () =>
    new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });

/** The cache lasts as long as this is mounted, so nothing in it can reach the next account. */
export const Queries = ({ children }: PropsWithChildren) => {
    const [client] = useState(createClient);
    return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
};
