import { randomUUID } from 'expo-crypto';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { getApiUrl } from './apiUrl';
import { calendar } from './calendar';
import { datePicker } from './datePicker';
import type { Device } from './Device';
import { files } from './files';
import { hostedForm } from './hostedForm';
import { links } from './links';
import { location } from './location';
import { push } from './push';
import { tokenStorage } from './tokenStorage';

export const phoneDevice: Device = {
  apiUrl: getApiUrl(),
  SafeAreaProvider,
  tokenStorage,
  calendar,
  location,
  push,
  datePicker,
  hostedForm,
  files,
  links,
  createUuid: randomUUID,
};
