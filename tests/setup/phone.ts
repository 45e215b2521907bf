import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// The drawer and the drag list import the deprecated InteractionManager, in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// On Android, the time picker requires these native modules at import.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
