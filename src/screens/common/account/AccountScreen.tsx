import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { LinkButton } from '../../../components/LinkButton';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { formatCount, formatPhone } from '../../../domain/text';
import { useOpenTab } from '../../../navigation/tabs';
import { getPageUrl } from '../../../services/api/account';
import { useProfileQuery } from '../../../services/api/profile';
import { useSettingsQuery } from '../../../services/api/settings';
import { PersonCard } from './PersonCard';
import { useSignOut } from './useSignOut';

/** Staff have no tabs for their own children. */
function FamilySection({ childCount }: { childCount: number }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <>
      <SectionHeader title="Your family" />
      {childCount === 0 ? (
        <RowGroup>
          <Row
            icon="account-plus-outline"
            tone="swimming"
            title="Add a child"
            subtitle="Enrol your own children too"
            onPress={() => navigation.navigate('ChildForm')}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            icon="home-variant-outline"
            tone="swimming"
            title="Home"
            subtitle="Their next classes and matches"
            onPress={() => openTab('Home')}
          />
          <Row
            icon="view-grid-outline"
            tone="swimming"
            title="Programs"
            subtitle="Enrol in a class or camp"
            onPress={() => openTab('Programs')}
          />
          <Row
            icon="account-child-outline"
            tone="swimming"
            title="Children"
            subtitle={formatCount(childCount, 'child', 'children')}
            onPress={() => openTab('Children')}
          />
        </RowGroup>
      )}
    </>
  );
}

function HelpSection() {
  const openUrl = useOpenUrl();
  const { data: settings } = useSettingsQuery();
  return (
    <>
      <SectionHeader title="Help and privacy" />
      <RowGroup>
        {settings?.contactPhone ? (
          <Row
            icon="phone-outline"
            title="Call the school"
            subtitle={formatPhone(settings.contactPhone)}
            onPress={() => openUrl(`tel:${settings.contactPhone}`)}
          />
        ) : null}
        {settings?.contactEmail ? (
          <Row
            icon="email-outline"
            title="Email the school"
            subtitle={settings.contactEmail}
            onPress={() => openUrl(`mailto:${settings.contactEmail}`)}
          />
        ) : null}
        <Row
          icon="shield-lock-outline"
          title="Privacy policy"
          onPress={() => openUrl(getPageUrl('/privacy'))}
        />
        <Row
          icon="file-remove-outline"
          title="How deletion works"
          onPress={() => openUrl(getPageUrl('/account-deletion'))}
        />
      </RowGroup>
    </>
  );
}

export function AccountScreen() {
  const navigation = useNavigation();
  const profileQuery = useProfileQuery();
  const signOut = useSignOut();

  return (
    <QueryScreen eyebrow={profileQuery.data?.schoolName} title="Account" query={profileQuery}>
      {(profile) => (
        <>
          <PersonCard person={profile} tone="brand" />
          <RowGroup>
            <Row
              icon="bank-outline"
              tone="success"
              title="Payments"
              subtitle="Direct debit and invoices"
              onPress={() => navigation.navigate('Payments')}
            />
            <Row
              icon="account-edit-outline"
              tone="brand"
              title="Edit profile"
              subtitle="Name and contacts"
              onPress={() => navigation.navigate('EditProfile')}
            />
            <Row
              icon="bell-outline"
              tone="warning"
              title="Notification settings"
              subtitle="Choose what alerts you"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </RowGroup>
          {profile.role !== 'parent' && <FamilySection childCount={profile.childCount} />}
          <HelpSection />
          <Button label="Sign out" variant="secondary" icon="logout" onPress={signOut} />
          <LinkButton
            label="Delete account"
            color="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      )}
    </QueryScreen>
  );
}
