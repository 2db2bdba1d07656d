import path from 'node:path';

import { z } from 'zod';

const list = z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const address = (scheme: RegExp, example: string) => {
    const advice = `Set it to an address such as ${example}`;
    return z.string(advice).regex(scheme, advice);
};

const configSchema = z
    .object({
        DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgresql://user:password@host/tapework'),
        PUBLIC_URL: address(/^https?:\/\/[^\s/?#]+\/?$/, 'https://tapework.example.com'),
        SMTP_URL: address(/^smtps?:\/\/./, 'smtps://user:password@mail.example.com'),
        MAIL_FROM: address(/.@./, 'Tapework <sign-in@example.com>'),
        DATA_DIR: z.string('Set it to the folder for frames and shared videos'),
        HOST: z.string().default('0.0.0.0'),
        PORT: z.coerce.number().int().min(1).max(65535).default(4000),
        TRUSTED_PROXIES: list,
        CORS_ORIGINS: list,
        VIDEO_QUOTA_GB: z.coerce.number().positive().default(20),
        LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    })
    .transform((env) => ({
        databaseUrl: env.DATABASE_URL,
        publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
        smtpUrl: env.SMTP_URL,
        mailFrom: env.MAIL_FROM,
        dataDir: path.resolve(env.DATA_DIR),
        host: env.HOST,
        port: env.PORT,
        trustedProxies: env.TRUSTED_PROXIES,
        corsOrigins: env.CORS_ORIGINS as (string | RegExp)[],
        videoQuotaBytes: Math.round(env.VIDEO_QUOTA_GB * 1024 ** 3),
        logLevel: env.LOG_LEVEL,
    }));
export type Config = z.output<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Throws one error that names every setting that is missing or wrong. */
export const readConfig = (env: Environment): Config => {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
    const { data, error } = configSchema.safeParse(given);
    if (data) return data;
    const problems = error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['These settings need attention:', ...problems].join('\n'));
};
