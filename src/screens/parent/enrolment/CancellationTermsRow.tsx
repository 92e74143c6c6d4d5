import { Row } from '../../../components/Row';
import { formatDate, formatTime } from '../../../domain/dates';
import { preventLineBreaks } from '../../../domain/text';

/** `freeUntil` is the server's `freeCancellationUntil`. */
export function CancellationTermsRow({ freeUntil }: { freeUntil: string | null }) {
  return (
    <Row
      icon="undo-variant"
      title="Change of plans?"
      subtitle={
        freeUntil
          ? `Free to cancel until ${preventLineBreaks(`${formatDate(freeUntil)}, ${formatTime(freeUntil)}`)}`
          : "The first session has started, so cancelling won't be refunded"
      }
    />
  );
}
