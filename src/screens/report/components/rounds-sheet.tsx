import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { RoundsField } from '@/components/forms/rounds-field';
import { Sheet } from '@/components/overlays/sheet';
import type { Corrections } from '@/hooks/use-corrections';

interface RoundsFormProps {
    corrections: Corrections;
    onClose(): void;
}

const RoundsForm = ({ corrections: { setup, revise }, onClose }: RoundsFormProps) => {
    const { t } = useTranslation('report');
    const [rounds, setRounds] = useState(setup.rounds);
    return (
        <>
            <RoundsField value={rounds} stretch={setup.stretch} onChange={setRounds} />
            <Button
                label={t('corrections.update')}
                disabled={rounds === setup.rounds}
                onPress={() => {
                    revise({ rounds });
                    onClose();
                }}
            />
        </>
    );
};

export const RoundsSheet = ({ open, ...form }: RoundsFormProps & { open: boolean }) => {
    const { t } = useTranslation('report');
    return (
        <Sheet open={open} title={t('corrections.setRounds')} onClose={form.onClose}>
            <RoundsForm {...form} />
        </Sheet>
    );
};
