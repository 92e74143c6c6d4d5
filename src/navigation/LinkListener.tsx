import { useEffect } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { useOpenSubject } from '../screens/common/notifications/useOpenSubject';
import { parseSubjectLink } from './links';

/** Opens the subject of a link. One that arrives while signed out opens after signing in. */
export function LinkListener() {
  const { links } = useDevice();
  const openSubject = useOpenSubject();

  useEffect(
    () =>
      links.subscribeToLinks((url) => {
        const subject = parseSubjectLink(url);
        if (subject) openSubject(subject);
      }),
    [links, openSubject],
  );

  return null;
}
