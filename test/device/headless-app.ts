import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { noStore } from '@/services/billing';
import { systemClock } from '@/services/clock';
import type { SyncServices } from '@/sync/context';
import { createSession } from '@/sync/session';
import type { Workspace } from '@/sync/workspace';
import type { DevBackend } from '~/dev/server/backend';
import { pollUntil } from '~/dev/server/client';

import { type FaultPlan, faultyNetwork } from './faulty-network';
import { type Disk, memoryDevice } from './memory-device';
import { SETUP } from './scripted-analyser';

/** Every backoff and poll of the app takes this long. */
const ANY_WAIT_MS = 15;
const POLL_MS = 5;
const PATIENCE_MS = 50_000;

type Options = Pick<SyncServices, 'analyser'> & Partial<Pick<SyncServices, 'billing'>>;

/** The app without its screens, on a fast clock, against a real server. */
export const headlessApp = (backend: DevBackend, options: Options) => {
    const disk: Disk = new Map();
    const settings = {
        email: `${randomUUID()}@tapework.test`,
        faults: (() => undefined) as FaultPlan,
        /** Asked before each write and request that the app makes by itself. */
        killsNow: () => false,
    };
    const errors: unknown[] = [];
    const networks: ReturnType<typeof faultyNetwork>[] = [];
    let userIsActing = false;

    const launch = () => {
        const life = { over: false };
        const kill = () => {
            life.over = true;
            session.state.getState().workspace?.close();
        };
        const survives = () => {
            if (!life.over && !userIsActing && settings.killsNow()) kill();
            return !life.over;
        };
        const device = memoryDevice(disk, () => {
            if (!survives()) throw new Error('The app was killed.');
        });
        const network = faultyNetwork(backend.url, (request) => {
            if (request.url.startsWith('/auth')) return undefined;
            return survives() ? settings.faults(request) : 'timeout';
        });
        networks.push(network);
        const session = createSession({
            ...device,
            billing: noStore,
            ...options,
            http: network.http,
            clock: { ...systemClock, after: (_ms, run) => systemClock.after(ANY_WAIT_MS, run) },
            newId: randomUUID,
            onError: (error) => life.over || errors.push(error),
        });
        const started = session
            .restore()
            .then(() => void session.state.getState().workspace?.resume());
        return { life, kill, device, session, started };
    };
    let run = launch();

    /** Does what a user would: opens the app again after a kill, and signs in again after a 401. */
    const open = async (): Promise<Workspace> => {
        for (;;) {
            if (run.life.over) run = launch();
            const { session, started, life } = run;
            await started;
            const { workspace } = session.state.getState();
            if (life.over) continue;
            if (workspace) return workspace;

            const { email } = settings;
            const earlier = backend.latestCode(email);
            await session.requestCode(email);
            const code = await pollUntil(
                async () => backend.latestCode(email),
                (now) => now !== earlier,
                POLL_MS,
            );
            await session.signIn(email, code ?? '').catch((error) => {
                if (!life.over) throw error;
            });
            void session.state.getState().workspace?.resume();
        }
    };

    /** Something that the user does and sees saved, which no kill interrupts. */
    const act = async <Result>(action: (workspace: Workspace) => Result): Promise<Result> => {
        const workspace = await open();
        if (run.life.over) return act(action);
        userIsActing = true;
        try {
            return action(workspace);
        } finally {
            userIsActing = false;
        }
    };

    const until = async (isDone: (workspace: Workspace) => unknown) => {
        const signal = AbortSignal.timeout(PATIENCE_MS);
        while (!isDone(await open())) await sleep(POLL_MS, undefined, { signal });
    };

    return {
        disk,
        settings,
        errors,
        open,
        act,
        until,
        kill: () => run.kill(),
        session: () => run.session,
        videos: () => run.device.videos,

        /** Starts an analysis, and gives its id. */
        start: (video?: Uint8Array) =>
            act(({ analyses }) => {
                const localVideo = run.device.keepVideo(video);
                const details = {
                    opponentName: 'Red',
                    discipline: SETUP.discipline,
                    fightDate: null,
                };
                const id = analyses.saveDraft({ ...details, localVideo });
                analyses.analyse(id, SETUP);
                return id;
            }),

        untilStatus: (id: string, status: string) =>
            until(({ analyses }) => analyses.get(id)?.status === status),

        /** Until all is sent, stray requests have landed, and the server has been asked for news. */
        sync: async () => {
            await until(({ outbox }) => !outbox.hasUnsent());
            await Promise.all(networks.map(({ drained }) => drained()));
            await (await open()).outbox.refresh();
        },
    };
};
