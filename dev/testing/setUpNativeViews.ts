// What the view libraries need in place of their native side. The app's own services are handed in.
import 'react-native-gesture-handler/jestSetup';

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A list without a size renders no rows. FlashList's own jestSetup is broken in version 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const listLayout = { x: 0, y: 0, width: 390, height: 844 };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: () => listLayout,
        measureFirstChildLayout: () => listLayout,
        measureItemLayout: () => ({ ...listLayout, height: 100 }),
    };
});
