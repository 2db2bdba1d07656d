import { z } from 'zod';

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5 } as const;

/** Invisible marks from pasting, and the spaces that keyboards put beside a dot or an @. */
const STRAY = /\p{Cf}|\s?([.@])\s?/gu;
/** Arabic, Persian and Thai keypads. In each, zero's code is a multiple of 16. */
const LOCAL_DIGIT = /[٠-٩۰-۹๐-๙]/g;

const EMAIL_ADVICE = 'Enter an email address, such as name@example.com.';

export const emailSchema = z
    .string()
    .overwrite((email) => email.normalize('NFKC').replace(STRAY, '$1').trim().toLowerCase())
    .pipe(z.email(EMAIL_ADVICE).max(254, EMAIL_ADVICE));

export const codeSchema = z
    .string()
    .overwrite((code) =>
        code
            .normalize('NFKC')
            .replace(LOCAL_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
            .replace(/\D/g, ''),
    )
    .length(SIGN_IN_CODE.digits, 'Enter the six digits from the email.');

export const codeRequestSchema = z.object({ email: emailSchema });
export const signInSchema = z.object({ email: emailSchema, code: codeSchema });

export const planIdSchema = z.enum(['weekly', 'monthly', 'quarterly', 'annual']);
export type PlanId = z.infer<typeof planIdSchema>;

export const entitlementSchema = z.object({
    state: z.enum(['none', 'trial', 'active', 'grace']),
    /** With `none`: when access ended, or `null` for a user who never had any. */
    endsAt: z.iso.datetime().nullable(),
    planId: planIdSchema.nullable(),
    /** False for a trial, and for a plan that was cancelled. */
    renews: z.boolean(),
    trialAvailable: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const mayStartAnalysis = ({ state, endsAt }: Entitlement, now: Date): boolean =>
    (state === 'trial' || state === 'active') && endsAt !== null && new Date(endsAt) > now;

export const accountSchema = z.object({
    id: z.uuid(),
    email: z.string(),
    createdAt: z.iso.datetime(),
    entitlement: entitlementSchema,
    /** Room for shared videos on the server. */
    storage: z.object({ usedBytes: z.int(), quotaBytes: z.int() }),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });

/** As the store gave it. Only the server's verifier reads it. */
export const receiptSchema = z.object({ receipt: z.string().min(1).max(50_000) });
