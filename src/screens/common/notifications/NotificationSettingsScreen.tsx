import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { LinkButton } from '../../../components/LinkButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { useToast } from '../../../components/Toast';
import { useDevice } from '../../../contexts/DeviceContext';
import { usePushToggleMutation } from '../../../services/api/notifications';
import { useProfileQuery } from '../../../services/api/profile';
import type { Schema } from '../../../services/api/types';
import { useIsOnline } from '../../../services/offline/connectivity';
import { usePushPermission } from '../../../services/permissions/pushPermission';
import { CATEGORIES, CATEGORY_IDS } from './categories';

function PushToggle({
  category,
  isEnabled,
}: {
  category: Schema<'NotificationCategory'>;
  isEnabled: boolean;
}) {
  const { name, description, icon, tone } = CATEGORIES[category];
  const toast = useToast();
  const isOnline = useIsOnline();
  const toggleMutation = usePushToggleMutation(category);
  return (
    <SwitchRow
      title={name}
      subtitle={description}
      icon={icon}
      tone={tone}
      value={toggleMutation.isPending ? toggleMutation.variables : isEnabled}
      isDisabled={!isOnline}
      onChange={(value) => toggleMutation.mutate(value, { onError: toast.showError })}
    />
  );
}

export function NotificationSettingsScreen() {
  const { links } = useDevice();
  const permission = usePushPermission();

  return (
    <QueryScreen
      query={useProfileQuery()}
      eyebrow="Account"
      title="Notifications"
      offlineNote="Reconnect to change these."
    >
      {({ notifyPrefs }) => (
        <>
          {permission === 'denied' && (
            <Banner
              tone="warning"
              icon="bell-off-outline"
              title="Notifications are off on this phone"
              action={
                <LinkButton
                  label="Open settings"
                  color="warning"
                  onPress={() => void links.openSettings()}
                />
              }
            />
          )}
          <SectionHeader title="Alert me about" />
          <RowGroup>
            {CATEGORY_IDS.map((category) => (
              <PushToggle key={category} category={category} isEnabled={notifyPrefs[category]} />
            ))}
          </RowGroup>
          <Banner message="Everything still arrives in your inbox. We also email you about waitlist offers and failed payments." />
        </>
      )}
    </QueryScreen>
  );
}
