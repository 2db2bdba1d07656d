import { type Entitlement, mayStartAnalysis } from '~/contract/account';

/** `new` never had access. */
export type Access = 'allowed' | 'new' | 'grace' | 'ended';

export const accessOf = (entitlement: Entitlement, now: Date): Access => {
    if (mayStartAnalysis(entitlement, now)) return 'allowed';
    if (entitlement.state === 'grace') return 'grace';
    return entitlement.endsAt === null ? 'new' : 'ended';
};
