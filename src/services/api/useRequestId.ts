import { useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';

/** One ID for the life of a form, by which the server recognises a retry after a timeout. */
export function useRequestId(): string {
  const [requestId] = useState(useDevice().createUuid);
  return requestId;
}
