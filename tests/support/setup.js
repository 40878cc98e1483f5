import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { NativeModules, ScrollView } from 'react-native';

import { documents, RNDocumentPicker, RNShare } from './native/documents';
import { decoder } from './native/expoImage';
import { shop } from './native/iap';
import { screenLock } from './native/keepAwake';
import { NotifeeApiModule, notifications } from './native/notifications';
import { proxy } from './native/opSqlite';
import { runtime } from './native/tflite';
import { KILLED, phone } from './phone';

jest.mock('@dr.pogodin/react-native-fs', () =>
  Object.assign(require('./native/fs'), require('./native/fsFolders')),
);
jest.mock('@react-native-clipboard/clipboard', () => require('./native/clipboard'));
jest.mock('@react-native-community/datetimepicker', () => require('./native/timePicker'));
jest.mock('@shopify/react-native-skia', () => require('./native/skia'));
jest.mock('../../model/eraser.tflite', () => 1);
jest.mock('expo-asset', () => require('./native/tflite'));
jest.mock('react-native-fast-tflite', () => require('./native/tflite'));
jest.mock('expo-file-system', () => require('./native/expoFileSystem'));
jest.mock('expo-localization', () => ({
  getLocales: () =>
    (require('./phone').phone.languages ?? []).map((languageCode) => ({ languageCode })),
}));
jest.mock('expo-keep-awake', () => require('./native/keepAwake'));
jest.mock('expo-image', () => require('./native/expoImage'));
jest.mock('expo-image-manipulator', () => require('./native/imageManipulator'));
jest.mock('react-native-iap', () => require('./native/iap'));
jest.mock('react-native-image-crop-picker', () => require('./native/picker'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

global.__OPSQLiteProxy = proxy;
NativeModules.OPSQLite = { getConstants: () => ({}) };
Object.assign(NativeModules, { NotifeeApiModule, RNDocumentPicker, RNShare });
// Reanimated follows a scroll view by its native tag, which React Native's double leaves out.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

beforeEach(async () => {
  // Reminders that the last test was still writing must not land in this one.
  await phone.settle();
  global.setTimeZone('Europe/London');
  phone.wipe();
  [decoder, documents, notifications, runtime, screenLock, shop].forEach((double) =>
    double.reset(),
  );
});

// A warning or an error in the console fails the test. The stack navigator's import gives the first
// of these, and a removal or a model that a test made fail the second.
const KNOWN = /^InteractionManager has been deprecated|^Error: (EIO|TFLite)/;
const complaints = [];
console.warn = console.error = (...parts) =>
  parts[0] === KILLED || complaints.push(format(...parts));

afterEach(() => {
  const unknown = complaints.splice(0).filter((text) => !KNOWN.test(text));
  if (unknown.length > 0) {
    throw new Error(unknown.join('\n\n'));
  }
});
