import { createInstance } from 'i18next';

import { account } from './en/account';
import { common } from './en/common';
import { components } from './en/components';
import { fighterPick } from './en/fighter-pick';
import { library } from './en/library';
import { newAnalysis } from './en/new-analysis';
import { paywall } from './en/paywall';
import { player } from './en/player';
import { progress } from './en/progress';
import { report } from './en/report';
import { share } from './en/share';
import { signIn } from './en/sign-in';

const en = {
    account,
    common,
    components,
    fighterPick,
    library,
    newAnalysis,
    paywall,
    player,
    progress,
    report,
    share,
    signIn,
};

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const createI18n = () => {
    const i18n = createInstance();
    void i18n.init({
        lng: 'en',
        defaultNS: 'common',
        resources: { en },
        initAsync: false,
        // React draws text as text.
        interpolation: { escapeValue: false },
    });
    return i18n;
};
