import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/notice';
import { Text } from '@/components/primitives/text';
import { Refusal } from '~/analyser/protocol/refusal';

import type { Frame } from '../use-frame';
import { PEOPLE_NEEDED } from './stage';

interface PromptProps {
    frame: Frame;
    name: string;
    onOtherVideo?(): void;
}

/** Says what to do with the frame on show. */
export const Prompt = ({ frame, name, onOtherVideo }: PromptProps) => {
    const { people, pick, error, retry } = frame;
    const { t } = useTranslation('fighterPick');
    if (error) {
        return (
            <Notice
                kind="danger"
                title={t('frameFailed')}
                message={error.message}
                action={
                    error instanceof Refusal && onOtherVideo
                        ? { label: t('otherVideo'), onPress: onOtherVideo }
                        : { label: t('retry'), onPress: retry }
                }
            />
        );
    }
    if (people && people.length < PEOPLE_NEEDED) {
        return (
            <Notice
                kind="warning"
                icon={UserSearch}
                title={t(people.length === 0 ? 'tooFew.nobody' : 'tooFew.alone')}
                message={t('tooFew.message')}
            />
        );
    }
    return (
        <Text
            aria-live="polite"
            variant="subheading"
            tone={pick ? 'accentText' : people ? 'text' : 'muted'}
            center
        >
            {people ? t(pick ? 'chosen' : 'ask', { name }) : t('finding')}
        </Text>
    );
};
