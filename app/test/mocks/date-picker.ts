// A view on iOS, and a dialog on Android.
export { View as default } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };
