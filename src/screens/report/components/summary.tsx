import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/notice';
import { Section } from '@/components/layout/section';
import { useVideo } from '@/hooks/use-video';
import type { Finding } from '~/contract/report';
import { damageWarning } from '~/report/labels';
import { viewsStrip } from '~/report/pictures/strips';

import { useOpenReport } from '../hooks/use-open-report';
import { CorrectReport } from './correct-report';
import { Masthead } from './masthead';
import { NotesPreview } from './notes-preview';
import { PictureCard } from './picture-card';
import { TopHabits } from './top-habits';

/** All that belongs to the whole fight and not to one tab. */
export const Summary = ({ habits }: { habits: Finding[] }) => {
    const { t } = useTranslation('report');
    const { analysis, report, corrections } = useOpenReport();
    const video = useVideo(analysis);
    return (
        <>
            <Masthead />
            {report.brokeAtSec !== undefined && (
                <Notice kind="warning" message={damageWarning(report.brokeAtSec)} />
            )}
            {report.reliability !== 'not_assessed' && <TopHabits habits={habits} />}
            <Section title={t('footage')}>
                <PictureCard picture={viewsStrip(report)} />
                {corrections && <CorrectReport corrections={corrections} />}
                {!corrections && !video.loading && (
                    <Notice
                        icon={VideoOff}
                        message={t(
                            analysis.setup ? 'corrections.needVideo' : 'corrections.elsewhere',
                        )}
                    />
                )}
            </Section>
            <NotesPreview />
        </>
    );
};
