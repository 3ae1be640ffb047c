import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// Only what needs a phone is replaced. The server is the real one.
jest.mock('@bugsnag/expo', () => ({ isStarted: () => false }));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottom-sheet'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('./mocks/date-picker'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./mocks/netinfo'));
jest.mock('@shopify/flash-list', () => jest.requireActual('./mocks/flash-list'));
jest.mock('expo-constants', () => jest.requireActual('./mocks/constants'));
jest.mock('expo-document-picker', () => jest.requireActual('./mocks/pickers'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/file-system'));
jest.mock('expo-image-picker', () => jest.requireActual('./mocks/pickers'));
jest.mock('expo-notifications', () => jest.requireActual('./mocks/notifications'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('@/features/files/device-files', () => jest.requireActual('./mocks/device-files'));
jest.mock('expo-secure-store', () => jest.requireActual('./mocks/secure-store'));
jest.mock('react-native-maps', () => jest.requireActual('./mocks/maps'));

// A phone's WebSocket is native code.
global.WebSocket = jest.requireActual('ws').WebSocket;

// While jest compiles the app, the server closes idle connections unnoticed: so none is kept.
const http = jest.requireActual('node:http');
http.globalAgent = new http.Agent({ keepAlive: false });

// A query that loses its screen sets a timer of up to 21 days, which would keep jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, ms) => setInterval(callback, ms).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive when they will, which is never inside act().
const reportError = console.error;
console.error = (...given) => {
  if (!/not wrapped in act|not configured to support act/.test(String(given[0])))
    reportError(...given);
};
