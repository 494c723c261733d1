jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));

// FlashList's own jestSetup replaces FlashList with an export that the package lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

require('react-native-reanimated').setUpTests();

// `useScrollOffset` needs a view tag, which React Native's ScrollView mock lacks.
require('react-native').ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// Testing Library recognises only iOS's switch, whose state is `value` where Android's is `on`.
jest.mock('react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => ({
  __esModule: true,
  default: ({ on, ...props }) =>
    require('react').createElement('RCTSwitch', { ...props, value: on }),
  Commands: { setNativeValue: () => {} },
}));
