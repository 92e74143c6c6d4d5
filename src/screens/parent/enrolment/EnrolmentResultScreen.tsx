import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Celebration } from '../../../components/Celebration';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { TiltedIcon } from '../../../components/TiltedIcon';
import type { ScreenProps } from '../../../navigation/types';
import { useEnrolmentQuery } from '../../../services/api/enrolments';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { EnrolmentRows } from './EnrolmentRows';
import { canAttend, describeStatus } from './enrolmentStatus';
import { getActivity } from './offering';

function Outcome({ enrolment }: { enrolment: Schema<'EnrolmentDetail'> }) {
  const { icon, title, message } = describeStatus(enrolment);
  return (
    <View className="gap-2 pb-2">
      {canAttend(enrolment) ? (
        <Celebration icon={activityIcons[getActivity(enrolment.offering)]} />
      ) : (
        <View className="items-center py-8">
          <TiltedIcon icon={icon} size={80} />
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {canAttend(enrolment) ? `${enrolment.child.firstName} is in!` : title}
      </Text>
      <Text className="text-center">{message}</Text>
    </View>
  );
}

/** Follows a confirmed enrolment or a new waitlist entry. */
export function EnrolmentResultScreen({ navigation, route }: ScreenProps<'EnrolmentResult'>) {
  const query = useEnrolmentQuery(route.params.enrolmentId);
  return (
    <QueryScreen
      query={query}
      eyebrow={query.data?.offering.periodName}
      title={query.data?.status === 'waitlisted' ? 'Waitlist' : 'Enrolment'}
      renderFooter={() => (
        <View>
          <Button label="Done" onPress={() => navigation.popToTop()} />
          <LinkButton
            label="View enrolment"
            onPress={() => navigation.popTo('EnrolmentDetail', route.params)}
          />
        </View>
      )}
    >
      {(enrolment) => (
        <>
          <Outcome enrolment={enrolment} />
          <EnrolmentRows enrolment={enrolment} />
        </>
      )}
    </QueryScreen>
  );
}
