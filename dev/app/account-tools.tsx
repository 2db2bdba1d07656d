import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { ChoiceChips } from '@/components/forms/choice-chips';
import { useToast } from '@/hooks/use-toast';
import { useWorkspace } from '@/hooks/use-workspace';
import { SHARED_VIDEO_DAYS, TRIAL_DAYS } from '~/contract/limits';
import { formatDate } from '~/report/labels';

import type { FakeStore, StoreMood } from './fake-store';
import { Actions, Panel } from './panel';
import type { ServerControls } from './server-controls';

const DAY_JUMPS = [1, TRIAL_DAYS + 1, SHARED_VIDEO_DAYS + 1];

const MOODS: { value: StoreMood; label: string }[] = [
    { value: 'sells', label: 'Sells' },
    { value: 'declines', label: 'Declines' },
    { value: 'down', label: 'Is down' },
];

const PLAN_CHANGES = [
    { label: 'Cancel it', change: { renews: false } },
    { label: 'Fail a payment', change: { state: 'grace' } },
    { label: 'Pay and renew', change: { state: 'active', renews: true } },
] as const;

export const AccountTools = ({ server, store }: { server: ServerControls; store: FakeStore }) => {
    const { outbox } = useWorkspace();
    const toast = useToast();
    const mood = useStore(store.mood);

    const { mutate: run } = useMutation({
        mutationFn: async (act: () => Promise<string>) => {
            const outcome = await act();
            await outbox.refresh();
            toast(outcome);
        },
        onError: (error) => toast(error.message),
    });

    const jumps = DAY_JUMPS.map((days) => ({
        label: days === 1 ? '+1 day' : `+${days} days`,
        onPress: () =>
            run(async () => {
                const now = await server.advanceClock(days);
                await server.runDailyJob();
                return `It is now ${formatDate(now.toISOString())}`;
            }),
    }));

    const planChanges = PLAN_CHANGES.map(({ label, change }) => ({
        label,
        onPress: () =>
            run(async () => {
                store.changeSubscription(change);
                return 'The store changed the plan';
            }),
    }));

    return (
        <Panel>
            <Actions label="Move the clock and run the daily job" actions={jumps} />
            <ChoiceChips
                label="The fake store"
                options={MOODS}
                value={mood}
                onChange={(chosen) => store.mood.setState(chosen)}
            />
            <Actions label="The plan that was bought on this device" actions={planChanges} />
        </Panel>
    );
};
