import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/layout/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { formatBytes } from '@/helpers/format';
import { useAnalysis } from '@/hooks/use-analyses';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { useWorkspace } from '@/hooks/use-workspace';

import { useDeleteAnalysis } from '../use-delete-analysis';
import { DetailsForm } from './details-form';

interface OptionsSheetProps {
    id: string;
    open: boolean;
    editing: boolean;
    onEdit(): void;
    onClose(): void;
}

export const OptionsSheet = ({ id, open, editing, onEdit, onClose }: OptionsSheetProps) => {
    const { t } = useTranslation('library');
    const analysis = useAnalysis(id);
    const { replaceVideo } = useWorkspace();
    const deleteAnalysis = useDeleteAnalysis();
    const confirm = useConfirm();
    const toast = useToast();
    if (!analysis) return null;

    const removeVideo = async () => {
        onClose();
        const agreed = await confirm({
            title: t('removeVideo.title'),
            message: t('removeVideo.message'),
            confirmLabel: t('removeVideo.confirm'),
        });
        if (!agreed) return;
        replaceVideo(id, null).then(
            () => toast(t('removeVideo.done')),
            (error: Error) => toast(error.message),
        );
    };

    const { status, localVideo, share } = analysis;
    const videoInUse = status !== 'ready' || share?.video === 'uploading';
    return (
        <Sheet guarded={editing} open={open} title={analysis.opponentName} onClose={onClose}>
            {editing ? (
                <DetailsForm analysis={analysis} onSaved={onClose} />
            ) : (
                <RowGroup>
                    <ListRow icon={Pencil} label={t('details.action')} onPress={onEdit} />
                    {localVideo && !videoInUse && (
                        <ListRow
                            icon={VideoOff}
                            label={t('removeVideo.action')}
                            detail={t('removeVideo.detail', {
                                size: formatBytes(localVideo.facts.sizeBytes),
                            })}
                            onPress={removeVideo}
                        />
                    )}
                    <ListRow
                        icon={Trash}
                        label={t('delete.action')}
                        danger
                        onPress={() => {
                            onClose();
                            void deleteAnalysis(analysis);
                        }}
                    />
                </RowGroup>
            )}
        </Sheet>
    );
};
