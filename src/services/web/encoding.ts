import { fromUint8Array } from 'js-base64';

export const toBase64 = async (blob: Blob): Promise<string> =>
    fromUint8Array(new Uint8Array(await blob.arrayBuffer()));
