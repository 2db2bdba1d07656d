import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useNotes } from '@/hooks/use-notes';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { printTitle, renderPrintDocument } from '~/report/html/print';

import { useOpenReport } from './use-open-report';

export const useExportPdf = () => {
    const { t } = useTranslation('report');
    const { analysis, report, keyFrames } = useOpenReport();
    const { sharing, loadPdfFonts } = useServices();
    const { notes } = useNotes(analysis);
    const toast = useToast();
    return useMutation({
        mutationFn: async () => {
            const { opponentName, fightDate, hiddenFindingIds } = analysis;
            const content = {
                opponentName,
                fightDate,
                hiddenFindingIds,
                report,
                keyFrames,
                notes,
            };
            const html = renderPrintDocument(content, await loadPdfFonts());
            await sharing.sharePdf(html, printTitle(content));
        },
        onError: () => toast(t('pdfFailed')),
    });
};
