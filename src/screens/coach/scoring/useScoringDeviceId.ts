import { useDevice } from '../../../contexts/DeviceContext';
import { useStoredValue } from '../../../services/offline/useStoredValue';

/** Identifies this phone as the scorer of a match. Undefined until it has loaded. */
export function useScoringDeviceId(): string | undefined {
  const [deviceId] = useStoredValue('scoring-device-id', useDevice().createUuid);
  return deviceId;
}
