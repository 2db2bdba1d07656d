import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Users from 'lucide-react-native/icons/users';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ListRow, RowGroup } from '@/components/layout/list-row';
import { SHARED_VIDEO_DAYS } from '~/contract/limits';

interface ConsentProps {
    hasVideo: boolean;
    busy: boolean;
    onAgree(): void;
}

const ICONS = { upload: CloudUpload, expiry: CalendarClock, noVideo: VideoOff, audience: Users };

export const Consent = ({ hasVideo, busy, onAgree }: ConsentProps) => {
    const { t } = useTranslation('share');
    const terms: (keyof typeof ICONS)[] = hasVideo
        ? ['upload', 'expiry', 'audience']
        : ['noVideo', 'audience'];
    return (
        <>
            <RowGroup>
                {terms.map((term) => (
                    <ListRow
                        key={term}
                        icon={ICONS[term]}
                        label={t(`consent.${term}`, { days: SHARED_VIDEO_DAYS })}
                        detail={t(`consent.${term}Detail`)}
                    />
                ))}
            </RowGroup>
            <Button label={t('consent.agree')} busy={busy} onPress={onAgree} />
        </>
    );
};
