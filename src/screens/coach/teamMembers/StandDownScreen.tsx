import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { requestConfirmation } from '../../../components/confirm';
import { DateField } from '../../../components/fields/DateField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { OnlineButton } from '../../../components/OnlineButton';
import { useToast } from '../../../components/Toast';
import type { RootParams, ScreenProps } from '../../../navigation/types';
import {
  useEndStandDownMutation,
  useSaveStandDownMutation,
  useStandDownQuery,
  type StandDownBody,
} from '../../../services/api/teamMembers';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';

type StandDownProps = Omit<RootParams['StandDown'], 'isStoodDown'>;

const REASON_OPTIONS = [
  { value: 'injury', label: 'Injury' },
  { value: 'concussion', label: 'Concussion' },
] as const;

function StandDownForm(props: StandDownProps & { standDown?: Schema<'StandDown'> }) {
  const { teamId, childId, firstName, standDown } = props;
  const navigation = useNavigation();
  const toast = useToast();
  const clock = useVenueClock();
  const saveMutation = useSaveStandDownMutation({ teamId, childId });
  const endMutation = useEndStandDownMutation({ teamId, childId });
  const form = useForm<StandDownBody>({
    initialValues: standDown ?? { reason: null, endDate: null, note: '' },
    submit: saveMutation.mutateAsync,
    onSuccess: () => {
      toast.showSuccess('Stand-down saved');
      navigation.goBack();
    },
  });

  async function endStandDown() {
    const isConfirmed = await requestConfirmation({
      icon: 'check',
      title: `Clear ${firstName} to play?`,
      message: 'The stand-down ends now, in every team, and its note is erased.',
      confirmLabel: 'Clear to play',
    });
    if (!isConfirmed) return;
    await endMutation.mutateAsync();
    form.markSaved();
    toast.showSuccess(`${firstName} is cleared to play`);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} eyebrow={firstName} title="Stand-down" submitLabel="Save stand-down">
      <Banner
        message={`Until it ends, ${firstName} comes off every team sheet and can't be selected. The family is told only the date.`}
      />
      <SelectField label="Reason" options={REASON_OPTIONS} {...form.getFieldProps('reason')} />
      <DateField
        label="Last day out"
        minDate={clock.getToday()}
        {...form.getFieldProps('endDate')}
      />
      <TextField
        label="Note (optional)"
        hint={`Only ${firstName}'s coaches and administrators can read this.`}
        multiline
        {...form.getFieldProps('note')}
      />
      {standDown && (
        <OnlineButton
          label="Clear to play"
          variant="secondary"
          icon="check"
          isLoading={endMutation.isPending}
          onPress={() => void endStandDown().catch(toast.showError)}
        />
      )}
    </FormScreen>
  );
}

function ExistingStandDown(props: StandDownProps) {
  const query = useStandDownQuery({ teamId: props.teamId, childId: props.childId });
  return (
    <QueryGate query={query} eyebrow={props.firstName} title="Stand-down">
      {(standDown) => <StandDownForm {...props} standDown={standDown} />}
    </QueryGate>
  );
}

export function StandDownScreen({ route }: ScreenProps<'StandDown'>) {
  const { isStoodDown, ...props } = route.params;
  return isStoodDown ? <ExistingStandDown {...props} /> : <StandDownForm {...props} />;
}
