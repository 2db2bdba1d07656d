import { createContext, use } from 'react';

export interface Question {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    /** Confirming destroys nothing, so its button is not red. */
    safe?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Asks in a sheet, and resolves to whether the user agreed. */
export const useConfirm = (): Confirm => {
    const confirm = use(ConfirmContext);
    if (!confirm) throw new Error('useConfirm needs <Overlays> above it');
    return confirm;
};
