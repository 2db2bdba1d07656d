import { setStringAsync } from 'expo-clipboard';

export const copy = async (text: string): Promise<void> => {
    if (!(await setStringAsync(text))) throw new Error('The clipboard could not be written.');
};
