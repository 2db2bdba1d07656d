import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { refuse } from '~/analyser/protocol/refusal';

import { discard, isDiskFull, pickerFolder } from './folders';

/** Android's picker needs no permission, and asking would also ask to write to storage. */
const mayPick = async () =>
    Platform.OS === 'android' || (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;

const refusalFor = (cause: string) => {
    if (isDiskFull() || /ENOSPC|space/.test(cause)) return refuse.noRoom();
    // Android's picker reads the video's size and length before we see the file.
    if (/extract metadata|setDataSource/.test(cause)) return refuse.damaged();
    return refuse.notFetched();
};

/** The picker copies the video into the app's cache before it answers. */
export const chooseFromGallery = async (): Promise<
    ImagePicker.ImagePickerAsset | 'cancelled' | 'denied'
> => {
    if (!(await mayPick())) return 'denied';
    try {
        const { assets } = await ImagePicker.launchImageLibraryAsync({
            mediaTypes: ['videos'],
            shouldDownloadFromNetwork: true,
        });
        return assets?.[0] ?? 'cancelled';
    } catch (error) {
        const refusal = refusalFor(String(error));
        discard(pickerFolder());
        throw refusal;
    }
};
