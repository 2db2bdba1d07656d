import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Analysis } from '@/crud/records';
import { roundTimeLeft } from '@/helpers/time-left';

import { useWorkspace } from './use-workspace';

export type ActivityState = Analysis['status'] | 'queued' | 'waiting';

/** What is happening to an analysis now. It ticks, so call it in the small part that shows it. */
export const useActivity = ({ id, status, kept, revision }: Analysis) => {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const running = useStore(workspace.running, (now) => (now?.id === id ? now : null));
    const needsServer = status === 'uploading' || status === 'generating';
    const waiting = useStore(workspace.outbox.waiting, (offline) => offline && needsServer);

    const queued = status === 'analysing' && !running;
    const state: ActivityState = waiting ? 'waiting' : queued ? 'queued' : status;
    const secondsLeft = running?.secondsLeft ?? null;
    const { wording, ...parts } = roundTimeLeft(secondsLeft);
    return {
        state,
        label: t(`status.${state}`),
        percent: running?.percent ?? (kept?.revision === revision ? 100 : 0),
        secondsLeft,
        timeLeft: t(`timeLeft.${wording}`, parts),
    };
};
