import { type AxiosAdapter, create, getAdapter, type InternalAxiosRequestConfig } from 'axios';

/** A number is a status that the request gets without reaching the server. */
export type Fault = 'timeout' | 'lost_reply' | 'arrives_late' | number;

export type FaultPlan = (request: { method: string; url: string }) => Fault | undefined;

const LATE_MS = 25;

/** A real HTTP client whose requests go wrong when the plan says so. */
export const faultyNetwork = (baseURL: string, plan: FaultPlan) => {
    const send = getAdapter('http');
    const late: Promise<unknown>[] = [];

    const adapter: AxiosAdapter = async (config: InternalAxiosRequestConfig) => {
        const fault = plan({ method: config.method ?? '', url: config.url ?? '' });
        if (fault === undefined) return send(config);
        if (typeof fault === 'number') {
            const headers = fault === 429 ? { 'retry-after': '2' } : {};
            return { config, status: fault, statusText: '', headers, data: '' };
        }
        const sendAnyway = () => send({ ...config, signal: undefined });
        if (fault === 'lost_reply') await sendAnyway();
        if (fault === 'arrives_late') {
            late.push(new Promise((resolve) => setTimeout(resolve, LATE_MS)).then(sendAnyway));
        }
        throw new Error('No reply');
    };

    return { http: create({ baseURL, adapter, proxy: false }), drained: () => Promise.all(late) };
};
