import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import type { Analysis } from '@/crud/records';
import { goBack } from '@/helpers/go-back';
import type { Corrections } from '@/hooks/use-corrections';

import { useFrame } from '../use-frame';
import { FighterField } from './fighter-field';

interface RepickerProps {
    analysis: Analysis;
    videoName: string;
    corrections: Corrections;
}

export const Repicker = ({ analysis, videoName, corrections }: RepickerProps) => {
    const { t } = useTranslation(['fighterPick', 'report']);
    const frame = useFrame(videoName, corrections.setup.pick.tSec);

    const update = () => {
        if (frame.pick) corrections.follow(frame.pick);
        goBack();
    };
    const footer = (
        <Button
            label={t(analysis.kept ? 'report:corrections.update' : 'start')}
            disabled={!frame.pick}
            onPress={update}
        />
    );
    return (
        <Screen header={<Header title={t('title')} onBack={goBack} />} footer={footer}>
            <FighterField analysis={analysis} frame={frame} />
            {analysis.kept && (
                <Text variant="small" tone="muted" center>
                    {t('again')}
                </Text>
            )}
        </Screen>
    );
};
