import type { ChannelOptions } from 'birpc';

import { Refusal, type RefusalCode } from './refusal';
import { VideoBroke } from './video-broke';

type Channel = ChannelOptions & { timeout: number };

/** The parts of birpc's messages that a channel looks at: arguments, result and error. */
interface Message<Failure> {
    a?: unknown[];
    r?: unknown;
    e?: Failure;
}

interface FlatError {
    name: string;
    message: string;
    stack?: string;
    code?: RefusalCode;
    atSec?: number;
}

// Neither JSON nor a structured clone keeps an error's class.
const flatten = (error: unknown): FlatError => {
    if (!(error instanceof Error)) return { name: 'Error', message: String(error) };
    return {
        name: error.name,
        message: error.message,
        stack: error.stack,
        code: error instanceof Refusal ? error.code : undefined,
        atSec: error instanceof VideoBroke ? error.atSec : undefined,
    };
};

const revive = ({ name, message, stack, code, atSec }: FlatError): Error => {
    if (code !== undefined) return new Refusal(code, message);
    if (atSec !== undefined) return new VideoBroke(atSec);
    return Object.assign(new Error(message), { name, stack });
};

const pack = (message: Message<unknown>) =>
    message.e ? { ...message, e: flatten(message.e) } : message;

const unpack = (message: Message<FlatError>) =>
    message.e ? { ...message, e: revive(message.e) } : message;

/** An analysis is one call, and may take hours. */
const NO_TIMEOUT = -1;

/** Between the host and the page. A phone's web view carries nothing but strings. */
export const stringChannel = (
    post: (text: string) => void,
    on: (receive: (text: string) => void) => void,
): Channel => ({
    post,
    on,
    serialize: (message: Message<unknown>) => JSON.stringify(pack(message)),
    deserialize: (text: string) => unpack(JSON.parse(text)),
    timeout: NO_TIMEOUT,
});

interface Port {
    postMessage(message: unknown, options: { transfer: Transferable[] }): void;
    onmessage: ((event: MessageEvent) => void) | null;
}

const isHandedOver = (part: unknown) => part instanceof ArrayBuffer || part instanceof MessagePort;

/** Between the page and a worker. A port or a bare buffer is transferred. */
export const portChannel = (port: Port): Channel => ({
    post: (message: Message<unknown>) =>
        port.postMessage(message, {
            transfer: [...(message.a ?? []), message.r].filter(isHandedOver),
        }),
    on: (receive) => {
        port.onmessage = (event) => receive(event.data);
    },
    serialize: pack,
    deserialize: unpack,
    timeout: NO_TIMEOUT,
});
