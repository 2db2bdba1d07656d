import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { DateField } from '@/components/forms/date-field';
import { TextField } from '@/components/forms/text-field';
import type { Analysis } from '@/crud/records';
import { useSaving } from '@/hooks/use-saving';
import { useWorkspace } from '@/hooks/use-workspace';
import { newAnalysisSchema } from '~/contract/analysis';

const detailsSchema = newAnalysisSchema.pick({ opponentName: true, fightDate: true });

export const DetailsForm = ({ analysis, onSaved }: { analysis: Analysis; onSaved(): void }) => {
    const { t } = useTranslation(['library', 'newAnalysis']);
    const { id, opponentName, fightDate } = analysis;
    const { analyses } = useWorkspace();
    const save = useSaving();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(detailsSchema),
        defaultValues: { opponentName, fightDate },
    });
    const submit = handleSubmit((details) =>
        save(() => {
            analyses.setDetails(id, details);
            onSaved();
        }),
    );

    return (
        <>
            <Controller
                control={control}
                name="opponentName"
                render={({ field, fieldState }) => (
                    <TextField
                        inSheet
                        label={t('newAnalysis:name')}
                        error={fieldState.error?.message}
                        autoCapitalize="words"
                        autoCorrect={false}
                        value={field.value}
                        onChangeText={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="fightDate"
                render={({ field: { value, onChange }, fieldState }) => (
                    <DateField
                        error={fieldState.error?.message}
                        value={value}
                        onChange={onChange}
                    />
                )}
            />
            <Button label={t('details.save')} onPress={submit} />
        </>
    );
};
