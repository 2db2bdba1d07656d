import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/primitives/touchable';
import { StillView } from '@/components/stage/still-view';
import { drawMoment } from '@/helpers/draw-moment';
import { momentAt } from '@/helpers/moment-at';
import { useMoments } from '@/hooks/use-moments';
import type { Still } from '~/analyser/protocol/analyser';
import type { Finding } from '~/contract/report';
import { formatClock } from '~/contract/time';

import { useOpenPlayer, useOpenReport } from '../hooks/use-open-report';

interface KeyFrameProps {
    finding: Finding;
    still: Pick<Still, 'tSec' | 'jpegBase64'>;
}

export const KeyFrame = ({ finding, still }: KeyFrameProps) => {
    const { t } = useTranslation('report');
    const { analysis } = useOpenReport();
    const { playChip } = useOpenPlayer();
    const moment = momentAt(useMoments(analysis, still.tSec), still.tSec);
    return (
        <Touchable
            aria-label={t('keyFrame', { time: formatClock(still.tSec) })}
            onPress={() => playChip(finding)}
        >
            <StillView still={still} draw={(size) => drawMoment(moment, finding.focus, size)} />
        </Touchable>
    );
};
