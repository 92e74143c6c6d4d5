import { MEMORY_ONLY } from '../api/queryClient';

/** Query options for a value read from the phone: available offline, and reread on resuming. */
export const DEVICE_QUERY = { ...MEMORY_ONLY, networkMode: 'always' } as const;
