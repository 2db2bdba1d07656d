import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { SIGN_IN_CODE } from '~/contract/account';

import { signInCodes } from '../db/schema';
import { ApiError } from '../http/api-error';
import { randomToken } from '../secrets';
import type { Services } from '../services';
import { after, MINUTE_MS } from '../time';

// A slow hash, because there are only a million codes to try against a leaked row.
const hashCode = async (code: string, salt: string) =>
    (await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32)).toString('hex');

/** A new code replaces the address's last one. */
export const issueCode = async ({ db, clock }: Services, email: string): Promise<string> => {
    const { digits, minutes } = SIGN_IN_CODE;
    const code = String(randomInt(10 ** digits)).padStart(digits, '0');
    const salt = randomToken();
    const row = {
        email,
        salt,
        codeHash: await hashCode(code, salt),
        tries: 0,
        expiresAt: after(clock.now(), minutes * MINUTE_MS),
    };
    await db
        .insert(signInCodes)
        .values(row)
        .onConflictDoUpdate({ target: signInCodes.email, set: row });
    return code;
};

/** Uses the code up, or throws. The try is counted first, so guesses sent at once gain nothing. */
export const redeemCode = async ({ db, clock }: Services, email: string, code: string) => {
    const ofEmail = eq(signInCodes.email, email);
    const [live] = await db
        .update(signInCodes)
        .set({ tries: sql`${signInCodes.tries} + 1` })
        .where(
            and(
                ofEmail,
                lt(signInCodes.tries, SIGN_IN_CODE.tries),
                gt(signInCodes.expiresAt, clock.now()),
            ),
        )
        .returning();
    if (!live) throw new ApiError('wrong_code', 'That code no longer works. Ask for a new one.');

    const { rowCount } = await db
        .delete(signInCodes)
        .where(and(ofEmail, eq(signInCodes.codeHash, await hashCode(code, live.salt))));
    if (!rowCount) {
        throw new ApiError('wrong_code', 'That code is not right. Check the latest email.');
    }
};
