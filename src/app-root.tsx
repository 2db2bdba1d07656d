import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { openPreferences } from '@/crud/preferences';
import { type Services, ServicesContext } from '@/hooks/use-services';
import { createI18n } from '@/locale/i18n';
import { createSession } from '@/sync/session';
import { applyTheme } from '~/unistyles';

/** Starts what lives outside React, and returns the component that hands it to the screens. */
export const createAppRoot = (services: Services) => {
    const session = createSession(services);
    const restored = session.restore().catch(services.onError);
    const sendUnsent = () => restored.then(() => session.state.getState().workspace?.send());
    services.runInBackground(sendUnsent).catch(services.onError);

    applyTheme(openPreferences(services).theme());
    const i18n = createI18n();
    const provided = { ...services, session };

    const AppRoot = ({ children }: PropsWithChildren) => (
        <ServicesContext value={provided}>
            <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </ServicesContext>
    );
    return AppRoot;
};
