import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { CapBadge } from '../../../components/cards/CapBadge';
import { Row } from '../../../components/Row';
import { formatRoles, formatStandDown } from '../../../domain/matchDay';
import { CAP_COLOUR_NAMES } from '../../../domain/matchLabels';
import { getFullName, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { ReplyControls } from './ReplyControls';

type MatchChild = Schema<'MatchChild'>;

function describeChild(child: MatchChild): { title: string; subtitle: string } {
  const { firstName, selection, availability, standDownEndDate } = child;
  if (standDownEndDate) {
    return {
      title: `${firstName} is sitting this one out`,
      subtitle: formatStandDown(standDownEndDate),
    };
  }
  if (availability?.isAvailable === false) {
    return { title: `${firstName} can't play`, subtitle: 'The coach can see your reply' };
  }
  if (selection) {
    const cap = `${CAP_COLOUR_NAMES[child.capColour]} cap ${selection.capNumber}`;
    return {
      title: `${firstName} is selected`,
      subtitle: joinDetails(
        cap,
        formatRoles(selection),
        !availability && child.canReply && 'Please confirm',
      ),
    };
  }
  if (child.isSheetPublished) {
    return {
      title: `${firstName} isn't selected this time`,
      subtitle: "We'll tell you if that changes",
    };
  }
  if (availability) {
    return { title: `${firstName} can play`, subtitle: "We'll tell you when the team is picked" };
  }
  return { title: `Can ${firstName} play?`, subtitle: 'The coach is waiting for your reply' };
}

/** One of the user's children in a scheduled match: the selection and the reply. */
export function ChildCard({ match, child }: { match: Schema<'MatchDetail'>; child: MatchChild }) {
  const { selection } = child;
  const side = child.teamId === match.homeTeam.id ? 'home' : 'away';
  return (
    <Card className="px-3.5 py-0.5">
      <Row
        leading={<Avatar name={getFullName(child)} />}
        {...describeChild(child)}
        trailing={selection && <CapBadge side={side} {...selection} />}
      />
      {child.canReply && <ReplyControls match={match} child={child} />}
      {!child.canReply && !child.standDownEndDate && (
        <View className="pb-3">
          <Banner tone="neutral" message="Replies have closed. Tell the coach about any change." />
        </View>
      )}
    </Card>
  );
}
