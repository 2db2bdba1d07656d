import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Overlays } from '@/components/overlays/overlays';
import { useServices } from '@/hooks/use-services';
import { WorkspaceContext } from '@/hooks/use-workspace';
import { Queries } from '@/queries/queries';
import type { Workspace } from '@/sync/workspace';

/** A screen that is opened by its address still has the Library to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

// On iOS 26 a drag anywhere would go back, which competes with scrubbing. The edge swipe stays.
const EVERY_SCREEN = { headerShown: false, fullScreenGestureEnabled: false };
const FROM_BELOW = { animation: 'slide_from_bottom' } as const;

const SignedIn = ({ workspace }: { workspace: Workspace }) => {
    const { signals } = useServices();

    useEffect(() => {
        const resume = () => void workspace.resume();
        resume();
        const stops = [signals.onForeground(resume), signals.onOnline(resume)];
        return () => stops.forEach((stop) => stop());
    }, [signals, workspace]);

    return (
        <WorkspaceContext value={workspace}>
            <Queries>
                <Overlays>
                    <Stack screenOptions={EVERY_SCREEN}>
                        <Stack.Screen name="(tabs)" />
                        <Stack.Screen name="new" options={FROM_BELOW} />
                        <Stack.Screen name="paywall" options={FROM_BELOW} />
                    </Stack>
                </Overlays>
            </Queries>
        </WorkspaceContext>
    );
};

const AppLayout = () => {
    const { workspace } = useStore(useServices().session.state);
    return workspace && <SignedIn workspace={workspace} />;
};

export default AppLayout;
