import type { KeyValueStore } from '@/services/types';
import { type Account, accountSchema } from '~/contract/account';

import { pack, unpack } from './stored';

const ACCOUNT_KEY = 'account';
const BUYER_KEY = 'buys-here';

/** The last that the server said, which is what an offline start goes by. */
export const readAccount = (store: KeyValueStore): Account | null =>
    unpack(accountSchema, store.get(ACCOUNT_KEY));

export const keepAccount = (store: KeyValueStore, account: Account): void =>
    store.set(ACCOUNT_KEY, pack(account));

/** The store's purchases belong to the device. Only an account that bought here may claim them. */
export const isBuyer = (store: KeyValueStore): boolean => store.get(BUYER_KEY) !== null;

export const markBuyer = (store: KeyValueStore): void => store.set(BUYER_KEY, pack(true));
