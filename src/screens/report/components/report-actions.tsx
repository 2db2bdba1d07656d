import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import ShareSheet from '@/screens/share';

import { useExportPdf } from '../hooks/use-export-pdf';
import { useOpenReport } from '../hooks/use-open-report';

/** With larger text, the two labels no longer fit the header. */
const LARGEST_LABELLED = 1.2;

export const ReportActions = () => {
    const { t } = useTranslation('report');
    const { analysis } = useOpenReport();
    const pdf = useExportPdf();
    const [sharing, setSharing] = useState(false);
    const iconOnly = useUnistyles().rt.fontScale > LARGEST_LABELLED;
    return (
        <>
            <Button
                kind="secondary"
                size="small"
                icon={FileDown}
                iconOnly={iconOnly}
                label={t('exportPdf')}
                busy={pdf.isPending}
                // Until a correction is in, the report on screen is known to be wrong.
                disabled={(analysis.kept?.revision ?? 0) < analysis.revision}
                onPress={() => pdf.mutate()}
            />
            <Button
                size="small"
                icon={Share}
                iconOnly={iconOnly}
                label={t('share')}
                onPress={() => setSharing(true)}
            />
            <ShareSheet analysis={analysis} open={sharing} onClose={() => setSharing(false)} />
        </>
    );
};
