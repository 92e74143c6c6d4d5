import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Schema } from '../../../services/api/types';

export type Subject = Schema<'NotificationSubject'>;

/** Returns the function that opens the screen of a notification's subject. */
export function useOpenSubject() {
  const { navigate } = useNavigation();
  return useCallback(
    (subject: Subject | null | undefined) => {
      switch (subject?.type) {
        case 'child':
          return navigate('ChildDetail', { childId: subject.id });
        case 'enrolment':
          return navigate('EnrolmentDetail', { enrolmentId: subject.id });
        case 'class':
          return navigate('ClassDetail', { classId: subject.id });
        case 'camp':
          return navigate('CampDetail', { campId: subject.id });
        case 'invoice':
          return navigate('InvoiceDetail', { invoiceId: subject.id });
        case 'mandate':
          return navigate('Payments');
        case 'match':
          return navigate('MatchDetail', { matchId: subject.id });
        case 'team':
          return navigate('Team', { teamId: subject.id });
        case 'news_post':
          return navigate('NewsDetail', { postId: subject.id });
        case 'event':
          return navigate('EventDetail', { eventId: subject.id });
        // A notice has no subject, and a newer server can send a type that this build lacks.
        default:
          return navigate('Inbox');
      }
    },
    [navigate],
  );
}
