import type { PropsWithChildren } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DatePickerProps, Device, StoredCredentials } from '../src/services/device/Device';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function TestSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{children}</SafeAreaProvider>;
}

function TestDatePicker({ onChange }: DatePickerProps) {
  return <TextInput testID="date-picker" onChangeText={onChange} />;
}

const resolveWith = <Value,>(value: Value) => jest.fn(async () => value);
const createSubscribe = () => jest.fn(() => () => undefined);

/** A device whose adapters are jest mocks. */
export function createTestDevice(credentials: StoredCredentials | null): Device {
  let uuidCount = 0;
  return {
    apiUrl: 'http://api.test',
    SafeAreaProvider: TestSafeAreaProvider,
    tokenStorage: {
      load: resolveWith(credentials),
      save: resolveWith(undefined),
      clear: resolveWith(undefined),
    },
    calendar: { addEvent: resolveWith('saved' as const) },
    location: {
      getPermission: resolveWith('undetermined' as const),
      requestPermission: resolveWith('granted' as const),
      getPosition: resolveWith({ latitude: -33.8012, longitude: 151.2631 }),
    },
    push: {
      getPermission: resolveWith('granted' as const),
      requestPermission: resolveWith('granted' as const),
      createChannels: resolveWith(undefined),
      getToken: resolveWith('device-token'),
      unregister: resolveWith(undefined),
      dismissDelivered: resolveWith(undefined),
      subscribeToArrivals: createSubscribe(),
      subscribeToTaps: createSubscribe(),
    },
    datePicker: { presentation: 'dialog', Picker: TestDatePicker },
    hostedForm: {
      getReturnUrl: () => 'tumbleturn://payment-return',
      open: resolveWith('completed' as const),
    },
    files: {
      pickImage: resolveWith(null),
      pickCsv: resolveWith(null),
      sharePdf: resolveWith(undefined),
      shareCsv: resolveWith(undefined),
    },
    links: {
      openUrl: resolveWith(undefined),
      openSettings: resolveWith(undefined),
      subscribeToLinks: createSubscribe(),
    },
    createUuid: () => `00000000-0000-4000-8000-${String((uuidCount += 1)).padStart(12, '0')}`,
  };
}
