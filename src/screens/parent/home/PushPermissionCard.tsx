import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useDevice } from '../../../contexts/DeviceContext';
import { usePushPermissionCard } from '../../../services/permissions/pushPermission';

/** Shown while notifications are denied, until the user chooses either button. */
export function PushPermissionCard() {
  const { links } = useDevice();
  const { isVisible, dismiss } = usePushPermissionCard();
  if (!isVisible) return null;

  function openSettings() {
    dismiss();
    void links.openSettings();
  }

  return (
    <Card className="px-3.5 pb-3.5">
      <Row
        icon="bell-off-outline"
        tone="warning"
        title="Notifications are off"
        subtitle="Turn them on to hear about cancelled classes and waitlist offers."
      />
      <View className="flex-row gap-2.5">
        <Button
          label="Not now"
          variant="subtle"
          size="small"
          className="flex-auto"
          onPress={dismiss}
        />
        <Button
          label="Open settings"
          variant="secondary"
          size="small"
          className="flex-auto"
          onPress={openSettings}
        />
      </View>
    </Card>
  );
}
