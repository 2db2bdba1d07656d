import { useQuery } from '@tanstack/react-query';

import { TEST_LOGINS } from '../server/logins';
import { Actions, Panel } from './panel';
import type { ServerControls } from './server-controls';

interface CaughtCodeProps {
    server: ServerControls;
    email: string;
    onCode(code: string): void;
}

const MAIL_POLL_MS = 700;

export const TestLogins = ({ onEmail }: { onEmail(email: string): void }) => (
    <Panel>
        <Actions
            label="Test logins"
            actions={TEST_LOGINS.map(({ label, email }) => ({
                label,
                onPress: () => onEmail(email),
            }))}
        />
    </Panel>
);

export const CaughtCode = ({ server, email, onCode }: CaughtCodeProps) => {
    const { data: code } = useQuery({
        queryKey: ['caught-code', email],
        queryFn: () => server.latestCode(email),
        refetchInterval: MAIL_POLL_MS,
        gcTime: 0,
    });
    return (
        <Panel>
            <Actions
                label={code ? 'The mail catcher has the email' : 'Waiting for the email'}
                actions={code ? [{ label: `Use code ${code}`, onPress: () => onCode(code) }] : []}
            />
        </Panel>
    );
};
