import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/layout/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { StillView } from '@/components/stage/still-view';
import { drawTarget } from '@/helpers/draw-moment';
import type { Still } from '~/analyser/protocol/analyser';
import type { Sighting } from '~/contract/setup';
import { formatClock } from '~/contract/time';

import { useOpenPlayer } from '../hooks/use-open-report';

interface SightingSheetProps {
    open: boolean;
    sighting: Sighting;
    still?: Still;
    onLeaveOut(): void;
    onDisown(): void;
    onClose(): void;
}

export const SightingSheet = (props: SightingSheetProps) => {
    const { open, sighting, still, onLeaveOut, onDisown, onClose } = props;
    const { t } = useTranslation(['report', 'components']);
    const { openAt } = useOpenPlayer();
    return (
        <Sheet
            open={open}
            title={t('followed.at', { time: formatClock(sighting.tSec) })}
            onClose={onClose}
        >
            <StillView still={still} draw={(size) => drawTarget(sighting.box, size)} />
            <RowGroup>
                <ListRow
                    icon={Play}
                    label={t('followed.watch')}
                    onPress={() => {
                        onClose();
                        openAt(sighting.tSec);
                    }}
                />
                <ListRow
                    icon={Scissors}
                    label={t('components:leaveOut.title')}
                    onPress={onLeaveOut}
                />
                <ListRow
                    danger
                    icon={UserX}
                    label={t('followed.disown')}
                    detail={t('followed.disownDetail')}
                    onPress={onDisown}
                />
            </RowGroup>
        </Sheet>
    );
};
