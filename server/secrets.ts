import { createHash, randomBytes } from 'node:crypto';

/** 192 random bits, fit for a URL. */
export const randomToken = (): string => randomBytes(24).toString('base64url');

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');
