import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';

import { CodeStep } from './components/code-step';
import { EmailStep } from './components/email-step';

const SignInScreen = () => {
    const { expiredEmail } = useStore(useServices().session.state);
    const [{ email, sent }, setStep] = useState({ email: expiredEmail ?? '', sent: false });
    return sent ? (
        <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
    ) : (
        <EmailStep
            email={email}
            expired={expiredEmail !== null}
            onSent={(to) => setStep({ email: to, sent: true })}
        />
    );
};

export default SignInScreen;
