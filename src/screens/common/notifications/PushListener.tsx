import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../../contexts/DeviceContext';
import { useMarkNotificationReadMutation } from '../../../services/api/notifications';
import { useOpenSubject, type Subject } from './useOpenSubject';

/** The `data` that the server attaches to a push. */
type PushData = { notificationId?: string; subject?: Subject | null } | null | undefined;

/** Refreshes the screens when a push arrives, and opens the subject of a tapped one. */
export function PushListener() {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const openSubject = useOpenSubject();
  const { mutate: markRead } = useMarkNotificationReadMutation();

  useEffect(
    () => push.subscribeToArrivals(() => void queryClient.invalidateQueries()),
    [push, queryClient],
  );

  useEffect(
    () =>
      push.subscribeToTaps((data) => {
        const { notificationId, subject } = (data as PushData) ?? {};
        openSubject(subject);
        if (notificationId) markRead(notificationId);
      }),
    [push, openSubject, markRead],
  );

  return null;
}
