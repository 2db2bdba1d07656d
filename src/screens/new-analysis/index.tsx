import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { ChoiceChips } from '@/components/forms/choice-chips';
import { DateField } from '@/components/forms/date-field';
import { TextField } from '@/components/forms/text-field';
import { FormScreen } from '@/components/layout/form-screen';
import { Header } from '@/components/layout/header';
import type { Analysis } from '@/crud/records';
import { goBack } from '@/helpers/go-back';
import { paths } from '@/helpers/paths';
import { useWorkspace } from '@/hooks/use-workspace';
import { DISCIPLINES, disciplineSchema } from '~/contract/disciplines';

import { VideoField } from './components/video-field';
import { formSchema, type FormValues, startingValues } from './form';
import { useDiscardGuard } from './use-discard-guard';

const DISCIPLINE_OPTIONS = disciplineSchema.options.map((value) => ({
    value,
    label: DISCIPLINES[value].label,
}));

const NewAnalysisScreen = ({ draft }: { draft?: Analysis }) => {
    const { t } = useTranslation('newAnalysis');
    const { analyses, looseVideos } = useWorkspace();
    const { control, handleSubmit, getValues, setValue } = useForm<FormValues>({
        resolver: zodResolver(formSchema(t)),
        defaultValues: startingValues(draft),
    });
    const allowLeaving = useDiscardGuard(useFormState({ control }).isDirty);

    const save = useMutation({
        mutationFn: async ({ video: { name, facts }, ...details }: FormValues) => {
            if (draft?.localVideo) looseVideos.mark(draft.localVideo.name);
            return analyses.saveDraft({ ...details, localVideo: { name, facts } }, draft?.id);
        },
        onSuccess: (id) => {
            allowLeaving();
            router.replace(paths.fighterPick(id));
        },
    });

    const describeSample = () => {
        const validated = { shouldValidate: true };
        if (!getValues('opponentName')) setValue('opponentName', t('video.sampleName'), validated);
        if (!getValues('discipline')) setValue('discipline', 'boxing', validated);
    };

    return (
        <FormScreen
            header={<Header title={t('title')} onClose={goBack} />}
            submit={
                <>
                    {save.error && <Notice kind="danger" message={save.error.message} />}
                    <Button
                        label={t('next')}
                        busy={save.isPending || save.isSuccess}
                        onPress={handleSubmit((values) => save.mutate(values))}
                    />
                </>
            }
        >
            <Controller
                control={control}
                name="video"
                render={({ field, fieldState }) => (
                    <VideoField
                        video={field.value}
                        error={fieldState.error?.message}
                        onChange={field.onChange}
                        onSample={describeSample}
                    />
                )}
            />
            <Controller
                control={control}
                name="opponentName"
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label={t('name')}
                        error={fieldState.error?.message}
                        autoCapitalize="words"
                        autoComplete="off"
                        autoCorrect={false}
                        enterKeyHint="done"
                        value={field.value}
                        onChangeText={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="discipline"
                render={({ field, fieldState }) => (
                    <ChoiceChips
                        label={t('discipline')}
                        error={fieldState.error?.message}
                        options={DISCIPLINE_OPTIONS}
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="fightDate"
                render={({ field, fieldState }) => (
                    <DateField
                        error={fieldState.error?.message}
                        value={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Notice icon={Lightbulb} title={t('tip.title')} message={t('tip.message')} />
        </FormScreen>
    );
};

export default NewAnalysisScreen;
