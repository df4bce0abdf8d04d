// FlashList renders no rows without native layout measurements. FlatList takes the same props.
jest.mock("@shopify/flash-list", () => ({ FlashList: jest.requireActual("react-native").FlatList }));
