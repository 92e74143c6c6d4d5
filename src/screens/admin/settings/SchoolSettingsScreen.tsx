import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { formatPhone } from '../../../domain/text';
import {
  useEditableSettingsQuery,
  useUpdateSettingsMutation,
} from '../../../services/api/settings';
import type { Schema } from '../../../services/api/types';
import { useChainedFields } from '../useChainedFields';
import { listTimeZoneOptions } from './timeZones';

const HEADER = { eyebrow: 'Console', title: 'School settings' };

const FIELD_NAMES = [
  'schoolName',
  'abn',
  'contactEmail',
  'contactPhone',
  'venueName',
  'venueAddress',
  'venueLatitude',
  'venueLongitude',
] as const;

function SettingsForm({ settings }: { settings: Schema<'Settings'> }) {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm<Schema<'SettingsInput'>>({
    initialValues: { ...settings, contactPhone: formatPhone(settings.contactPhone) },
    submit: useUpdateSettingsMutation().mutateAsync,
    onSuccess() {
      toast.showSuccess('Settings saved');
      navigation.goBack();
    },
  });
  const getInputProps = useChainedFields(form, FIELD_NAMES);

  return (
    <FormScreen {...HEADER} form={form} submitLabel="Save settings">
      <TextField label="School name" kind="name" {...getInputProps('schoolName')} />
      <TextField
        label="ABN"
        inputMode="numeric"
        hint="Printed on receipts, with the school's name."
        {...getInputProps('abn')}
      />
      <TextField
        label="Contact email"
        kind="email"
        icon="email-outline"
        {...getInputProps('contactEmail')}
      />
      <TextField
        label="Contact phone"
        kind="phone"
        icon="phone-outline"
        {...getInputProps('contactPhone')}
      />

      <SectionHeader title="Venue" />
      <TextField label="Venue name" kind="name" {...getInputProps('venueName')} />
      <TextField label="Address" autoComplete="street-address" {...getInputProps('venueAddress')} />
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <NumberField
            label="Latitude"
            isSigned
            className="flex-1"
            {...getInputProps('venueLatitude')}
          />
          <NumberField
            label="Longitude"
            isSigned
            className="flex-1"
            {...getInputProps('venueLongitude')}
          />
        </View>
        <Text variant="caption">
          Optional, like -33.87 and 151.21. They show parents how far away the pool is.
        </Text>
      </View>
      <SelectField
        label="Time zone"
        hint="Every date and time in the app follows it."
        options={listTimeZoneOptions(settings.timeZone)}
        {...form.getFieldProps('timeZone')}
      />

      <SectionHeader title="Enrolling" />
      <TextField
        label="Enrolment terms"
        multiline
        hint="Parents accept these when they enrol."
        {...form.getFieldProps('enrolmentTerms')}
      />
    </FormScreen>
  );
}

export function SchoolSettingsScreen() {
  return (
    <QueryGate {...HEADER} query={useEditableSettingsQuery()}>
      {(settings) => <SettingsForm settings={settings} />}
    </QueryGate>
  );
}
