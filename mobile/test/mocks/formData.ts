// Node's FormData turns React Native's { uri, name, type } file parts into strings.
globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
