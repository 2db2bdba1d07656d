import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Workspace } from '@/sync/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = (): Workspace => {
    const workspace = use(WorkspaceContext);
    if (!workspace) throw new Error('useWorkspace is only for signed-in screens');
    return workspace;
};

/** Judged by the server's answers, since the system's own word on the network is often wrong. */
export const useOffline = (): boolean => useStore(useWorkspace().outbox.waiting);
