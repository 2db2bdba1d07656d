import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { refuse } from '~/analyser/protocol/refusal';

import { isDiskFull } from './folders';

/** Android's picker needs no permission, and asking would also ask to write to storage. */
const mayPick = async () =>
    Platform.OS === 'android' || (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;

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
        const noRoom = isDiskFull() || /ENOSPC|space/.test(String(error));
        throw noRoom ? refuse.noRoom() : refuse.notFetched();
    }
};
