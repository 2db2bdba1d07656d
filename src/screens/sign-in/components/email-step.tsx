import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { TextField } from '@/components/forms/text-field';
import { FormScreen } from '@/components/layout/form-screen';
import { useServices } from '@/hooks/use-services';
import { codeRequestSchema } from '~/contract/account';

import { Welcome } from './welcome';

interface EmailStepProps {
    email: string;
    /** The server ended the last sign-in. */
    expired: boolean;
    onSent(email: string): void;
}

export const EmailStep = ({ email, expired, onSent }: EmailStepProps) => {
    const { t } = useTranslation('signIn');
    const { session, slots } = useServices();
    const { control, handleSubmit, setValue } = useForm({
        resolver: zodResolver(codeRequestSchema),
        defaultValues: { email },
    });
    const request = useMutation({
        mutationFn: session.requestCode,
        onSuccess: (_, to) => onSent(to),
    });
    const submit = handleSubmit((values) => request.mutate(values.email));

    return (
        <FormScreen
            submit={<Button label={t('sendCode')} busy={request.isPending} onPress={submit} />}
        >
            <Welcome />
            {expired && <Notice kind="warning" message={t('expired')} />}
            <Controller
                control={control}
                name="email"
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label={t('email')}
                        hint={t('emailHint')}
                        error={(fieldState.error ?? request.error)?.message}
                        placeholder={t('emailExample')}
                        inputMode="email"
                        autoComplete="email"
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="send"
                        value={field.value}
                        onChangeText={field.onChange}
                        onSubmitEditing={submit}
                    />
                )}
            />
            {slots.UnderEmail && (
                <slots.UnderEmail
                    onEmail={(given) => {
                        setValue('email', given);
                        void submit();
                    }}
                />
            )}
        </FormScreen>
    );
};
