// What a phone supplies and jest-expo doesn't.
import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { AppState, DeviceEventEmitter, View } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../../apps/mobile/app.json').expo;
  return { ...constants, __esModule: true, default: { executionEnvironment: 'bare', expoConfig } };
});
jest.mock('expo-file-system/legacy', () => ({
  async readDirectoryAsync(uri) {
    const { Directory } = jest.requireActual('expo-file-system');
    return new Directory(uri).list().map(({ name }) => name);
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockScreen,
  measureFirstChildLayout: () => mockScreen,
  measureItemLayout: () => ({ ...mockScreen, height: 100 }),
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: (view) => (view ? 1 : null),
}));

// expo-sensors asks for it on Android as soon as it is imported.
globalThis.expo.modules.ExpoLightSensor = {};

const mockScreen = { x: 0, y: 0, width: 390, height: 844 };

// Nothing is laid out under Jest, so a view that measures itself is told that it fills the screen.
View.prototype.componentDidMount = function () {
  this.props.onLayout?.({ nativeEvent: { layout: mockScreen }, persist() {} });
};

// Every asset has the same handle under Jest, so one real font serves for all six.
const font = readFileSync(require.resolve('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf'));
Skia.Data.fromURI = async () => Skia.Data.fromBytes(new Uint8Array(font));

// These tests draw with Skia's browser build. On a phone this one object has no `dispose`.
Object.getPrototypeOf(Skia.ParagraphBuilder.Make({}, Skia.TypefaceFontProvider.Make())).dispose =
  undefined;

// The first test of a file also compiles the app.
jest.setTimeout(300_000);

AppState.addEventListener = (event, listener) =>
  DeviceEventEmitter.addListener(`appState ${event}`, listener);

beforeEach(() => {
  AppState.currentState = 'active';
});
