/* global jest */
require('react-native-unistyles/mocks');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);

// The library's own mock draws a sheet's content whether or not it is open.
jest.mock('@gorhom/bottom-sheet', () => {
    const mock = require('@gorhom/bottom-sheet/mock');
    class BottomSheetModal extends require('react').Component {
        state = { open: false };
        present = () => this.setState({ open: true });
        dismiss = () => this.setState({ open: false });
        render() {
            return this.state.open && this.props.children;
        }
    }
    return { ...mock, BottomSheetModal };
});

// With no layout, FlashList takes every row to be in view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: sized(900),
        measureFirstChildLayout: sized(900),
        measureItemLayout: sized(120),
    };
});

// jest-expo has no stand-in for the native player.
jest.mock('expo-video', () => {
    const { useState } = require('react');
    const createPlayer = (setUp) => {
        const player = {
            currentTime: 0,
            play: () => {},
            pause: () => {},
            addListener: () => ({ remove: () => {} }),
        };
        setUp?.(player);
        return player;
    };
    return {
        VideoView: require('react-native').View,
        useVideoPlayer: (_source, setUp) => useState(() => createPlayer(setUp))[0],
    };
});

// Its Android module looks for native code as it loads.
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: require('react-native').View,
    DateTimePickerAndroid: { open: () => {} },
}));
