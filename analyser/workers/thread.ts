import { createBirpc } from 'birpc';

import { portChannel } from '../protocol/channel';

/** A web worker that may call the `local` functions. Closing it fails the calls that it has not answered. */
export const startThread = <Remote extends object, Local extends object>(
    scriptUrl: string,
    local: Local,
) => {
    const worker = new Worker(scriptUrl);
    const remote = createBirpc<Remote, Local>(local, portChannel(worker));
    worker.addEventListener('error', ({ message }) => remote.$close(new Error(message)));
    return {
        remote,
        close: () => {
            worker.terminate();
            remote.$close(new Error('The analysis was stopped.'));
        },
    };
};
