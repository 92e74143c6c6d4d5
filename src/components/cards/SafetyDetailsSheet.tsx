import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../Banner';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { QueryPlaceholder } from '../layout/QueryPlaceholder';
import { getVisibleData } from '../layout/screenQuery';
import { StaleDataBanner } from '../layout/StaleDataBanner';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useDevice } from '../../contexts/DeviceContext';
import { formatPhone, getFullName } from '../../domain/text';
import { hasErrorCode } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useSafetyDetailsQuery } from '../../services/api/safetyDetails';
import { tones } from '../../theme/tokens';

function MedicalNotes({ text }: { text: string | null }) {
  if (!text) return <Banner tone="success" icon="check-circle-outline" title="No medical notes" />;
  return (
    <View className="gap-1.5 rounded-card p-3.5" style={{ backgroundColor: tones.danger.tint }}>
      <View className="flex-row items-center gap-1.5">
        <Icon name="medical-bag" size={18} tone="danger" />
        <Text variant="eyebrow" tone="danger">
          Medical notes
        </Text>
      </View>
      <Text variant="rowTitle" weight="medium">
        {text}
      </Text>
    </View>
  );
}

function ContactRow({ relation, name, phone }: { relation: string; name: string; phone: string }) {
  const { links } = useDevice();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const callContact = () => links.openUrl(`tel:${phone}`).catch(() => setHasCallFailed(true));
  return (
    <>
      <Row
        title={name}
        subtitle={`${relation}\n${formatPhone(phone)}`}
        actions={
          <IconButton icon="phone" label={`Call ${name}`} onPress={() => void callContact()} />
        }
      />
      {hasCallFailed && (
        <View className="pb-3">
          <Banner tone="danger" title="This device can't make calls." />
        </View>
      )}
    </>
  );
}

function SafetyDetails({ childId }: { childId: string }) {
  const query = useSafetyDetailsQuery(childId);
  const details = getVisibleData(query);

  if (hasErrorCode(query.error, 'safety_details_outside_term')) {
    return <Banner icon="lock-outline" message={getErrorMessage(query.error)} />;
  }
  if (!details) return <QueryPlaceholder query={query} hasSummary={false} />;
  return (
    <>
      <StaleDataBanner query={query} />
      <MedicalNotes text={details.medicalNotes} />
      <RowGroup>
        <ContactRow relation="Parent" name={details.parentName} phone={details.parentMobile} />
        {details.emergencyPhone !== '' && (
          <ContactRow
            relation="Emergency contact"
            name={details.emergencyName}
            phone={details.emergencyPhone}
          />
        )}
      </RowGroup>
    </>
  );
}

interface SafetyDetailsSheetProps {
  child: { id: string; firstName: string; lastName: string };
  onClose(): void;
}

/** A child's medical notes and contacts, for staff. Open while it is mounted. */
export function SafetyDetailsSheet({ child, onClose }: SafetyDetailsSheetProps) {
  return (
    <Sheet title={getFullName(child)} onClose={onClose}>
      <SafetyDetails childId={child.id} />
    </Sheet>
  );
}
