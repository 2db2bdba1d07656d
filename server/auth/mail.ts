import { createTransport } from 'nodemailer';

import { SIGN_IN_CODE } from '~/contract/account';

import type { Config } from '../config';

/** The user is waiting, and can ask again. */
const PATIENCE_MS = 8000;

export const createCodeMailer = ({ smtpUrl, mailFrom }: Config) => {
    const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
    });
    return (email: string, code: string) =>
        transport.sendMail({
            from: mailFrom,
            to: email,
            subject: 'Your Tapework sign-in code',
            text: [
                `${code} is your Tapework sign-in code.`,
                `It works once, for ${SIGN_IN_CODE.minutes} minutes.`,
                'If you did not ask for it, you can ignore this email.',
            ].join('\n\n'),
        });
};
