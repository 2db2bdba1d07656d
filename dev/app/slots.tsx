import type { Slots } from '@/hooks/use-services';

import { AccountTools } from './account-tools';
import type { FakeStore } from './fake-store';
import type { ServerControls } from './server-controls';
import { CaughtCode, TestLogins } from './sign-in-tools';

export const createSlots = (server: ServerControls, store: FakeStore): Slots => ({
    UnderEmail: TestLogins,
    UnderCode: (props) => <CaughtCode {...props} server={server} />,
    UnderAccount: () => <AccountTools server={server} store={store} />,
});
