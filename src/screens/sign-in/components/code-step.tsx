import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { TextField } from '@/components/forms/text-field';
import { FormScreen } from '@/components/layout/form-screen';
import { Header } from '@/components/layout/header';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useServices } from '@/hooks/use-services';
import { codeSchema, SIGN_IN_CODE, signInSchema } from '~/contract/account';

export const CodeStep = ({ email, onBack }: { email: string; onBack(): void }) => {
    const { t } = useTranslation('signIn');
    const { session, slots } = useServices();
    const { control, handleSubmit, setValue, reset } = useForm({
        resolver: zodResolver(signInSchema),
        defaultValues: { email, code: '' },
    });
    const verify = useMutation({ mutationFn: (code: string) => session.signIn(email, code) });
    const resend = useMutation({
        mutationFn: () => session.requestCode(email),
        onSuccess: () => {
            verify.reset();
            reset();
        },
    });
    const submit = handleSubmit(({ code }) => {
        if (!verify.isPending) verify.mutate(code);
    });

    const enter = (code: string) => {
        setValue('code', code);
        if (codeSchema.safeParse(code).success) void submit();
    };

    return (
        <FormScreen
            header={<Header onBack={onBack} />}
            title={t('codeTitle')}
            submit={<Button label={t('signIn')} busy={verify.isPending} onPress={submit} />}
        >
            <Text tone="muted">{t('codeSent', { email, minutes: SIGN_IN_CODE.minutes })}</Text>
            <Controller
                control={control}
                name="code"
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label={t('code')}
                        error={(fieldState.error ?? verify.error)?.message}
                        inputMode="numeric"
                        autoComplete="one-time-code"
                        autoFocus
                        value={field.value}
                        onChangeText={enter}
                        onSubmitEditing={submit}
                    />
                )}
            />
            {resend.isSuccess && <Notice message={t('resent')} />}
            {resend.error && <Notice kind="danger" message={resend.error.message} />}
            <Row>
                <Button
                    kind="secondary"
                    size="small"
                    label={t('resend')}
                    busy={resend.isPending}
                    onPress={() => resend.mutate()}
                />
            </Row>
            {slots.UnderCode && <slots.UnderCode email={email} onCode={enter} />}
        </FormScreen>
    );
};
