import { Client } from 'pg';

const SET_ADDRESS =
    'put its address in a file named .env (see .env.example):\n' +
    '  DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/tapework';

const MAY_NOT_CREATE = '42501';
const ROLE_REFUSED = '28000';

/** One message that says what went wrong and what to set or run. It never holds the password. */
export const explainPostgresError = (
    { code, message }: NodeJS.ErrnoException,
    url: string,
): string => {
    if (code === 'ERR_INVALID_URL' || !/^postgres(ql)?:\/\//.test(url)) {
        return `DATABASE_URL is not a PostgreSQL address. Percent-encode any # / ? in the password, and ${SET_ADDRESS}`;
    }
    const { user, host, port } = new Client(url);
    const server = `PostgreSQL at ${host}, port ${port},`;

    if (/password/i.test(message)) {
        return `${server} wants the right password for "${user}". To give it, ${SET_ADDRESS}`;
    }
    if (code === MAY_NOT_CREATE) {
        return [
            `${server} does not let "${user}" create databases. Allow it with:`,
            `  sudo -u postgres psql -c 'alter role "${user}" createdb'`,
        ].join('\n');
    }
    if (code === ROLE_REFUSED) {
        return [
            `${server} refused "${user}": ${message}. If the role is missing, create it with:`,
            `  sudo -u postgres createuser --createdb ${user}`,
            `To use another role or server, ${SET_ADDRESS}`,
        ].join('\n');
    }
    return [
        `${server} cannot be reached (${message || code}). Start it, for example with:`,
        '  sudo service postgresql start     (Debian, Ubuntu)',
        '  brew services start postgresql    (macOS)',
        `To use another server, ${SET_ADDRESS}`,
    ].join('\n');
};
