import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tile, TileGrid } from '../../../components/Tile';
import { formatRelativeDay, formatTime } from '../../../domain/dates';
import { formatOrdinal, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { activityIcons } from '../../../theme/tokens';

function getAppearance({ isCamp, discipline }: Schema<'HomeNextClass' | 'HomeWaitlistEntry'>) {
  const tone = isCamp ? 'camp' : discipline;
  return { tone, icon: activityIcons[tone] } as const;
}

export function NextClassesSection({
  nextClasses,
  waitlistEntries,
}: Pick<Schema<'Home'>, 'nextClasses' | 'waitlistEntries'>) {
  const navigation = useNavigation();
  const today = useVenueClock().getToday();
  const openEnrolment = (enrolmentId: string) =>
    navigation.navigate('EnrolmentDetail', { enrolmentId });

  return (
    <>
      {nextClasses.length > 0 && (
        <>
          <SectionHeader title={nextClasses.length === 1 ? 'Next class' : 'Next classes'} />
          <TileGrid>
            {nextClasses.map((nextClass) => (
              <Tile
                key={nextClass.enrolmentId}
                {...getAppearance(nextClass)}
                title={nextClass.childName}
                subtitle={joinDetails(formatTime(nextClass.startTime), nextClass.offeringName)}
                badge={formatRelativeDay(nextClass.date, today, 'shortWeekday')}
                isIconHiddenWhenNarrow
                onPress={() => openEnrolment(nextClass.enrolmentId)}
              />
            ))}
          </TileGrid>
        </>
      )}
      {waitlistEntries.length > 0 && (
        <RowGroup>
          {waitlistEntries.map((entry) => (
            <Row
              key={entry.enrolmentId}
              {...getAppearance(entry)}
              title={entry.offeringName}
              subtitle={`${entry.childName} is ${formatOrdinal(entry.position)} on the waitlist`}
              onPress={() => openEnrolment(entry.enrolmentId)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
