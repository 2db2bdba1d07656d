import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that delivers nothing, and remembers each address's latest code. */
export const startMailCatcher = async (onCode?: (email: string, code: string) => void) => {
    const codes = new Map<string, string>();
    const keepCode = async (message: Buffer) => {
        const { to, text } = await PostalMime.parse(message);
        const [email, code] = [to?.[0].address, text?.match(/\b\d{6}\b/)?.[0]];
        if (!email || !code) return;
        codes.set(email, code);
        onCode?.(email, code);
    };
    const smtp = new SMTPServer({
        authOptional: true,
        disableReverseLookup: true,
        disabledCommands: ['STARTTLS'],
        onData: (stream, _session, done) =>
            void buffer(stream)
                .then(keepCode)
                .then(() => done(), done),
    });
    // A sender that is killed mid-message is no reason to stop.
    smtp.on('error', () => undefined);
    await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

    return {
        url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
        latestCode: (email: string) => codes.get(email) ?? null,
        close: () => new Promise<void>((resolve) => smtp.close(resolve)),
    };
};
