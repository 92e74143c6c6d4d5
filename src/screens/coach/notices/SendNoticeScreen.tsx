import { ErrorBanner } from '../../../components/ErrorBanner';
import { TextField } from '../../../components/fields/TextField';
import { useFocusChain } from '../../../components/fields/useFocusChain';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { useToast } from '../../../components/Toast';
import { formatCount } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import {
  useAudienceQuery,
  useSendNoticeMutation,
  type NoticeInput,
} from '../../../services/api/notices';
import { useProfile } from '../../../services/api/profile';
import type { Schema } from '../../../services/api/types';
import { GroupField } from './GroupField';

const COACH_AUDIENCES = [
  { value: 'class', label: 'Class' },
  { value: 'team', label: 'Team' },
] as const;

const ADMIN_AUDIENCES = [
  { value: 'everyone', label: 'All' },
  { value: 'program', label: 'Program' },
  ...COACH_AUDIENCES,
] as const;

const formatRecipients = (recipientCount: number) =>
  formatCount(recipientCount, 'person', 'people');

export function SendNoticeScreen({ navigation, route }: ScreenProps<'SendNotice'>) {
  const { classId, teamId } = route.params ?? {};
  const fixedAudienceId = classId ?? teamId;
  const audienceOptions = useProfile().role === 'admin' ? ADMIN_AUDIENCES : COACH_AUDIENCES;
  const toast = useToast();
  const getFocusProps = useFocusChain(['title', 'body']);
  const mutation = useSendNoticeMutation();
  const form = useForm<NoticeInput, Schema<'AudienceSummary'>>({
    initialValues: {
      audienceType: fixedAudienceId ? (classId ? 'class' : 'team') : audienceOptions[0].value,
      audienceId: fixedAudienceId ?? null,
      title: '',
      body: '',
    },
    submit: (values) =>
      mutation.mutateAsync({ ...values, audienceId: values.audienceId ?? undefined }),
    onSuccess({ recipientCount }) {
      toast.showSuccess(`Sent to ${formatRecipients(recipientCount)}`);
      navigation.goBack();
    },
  });
  const audienceType = form.values.audienceType ?? 'class';
  const audienceQuery = useAudienceQuery(audienceType, form.values.audienceId ?? undefined);
  const audience = audienceQuery.data;
  const placeholderTitle = audienceQuery.isFetching ? 'Counting…' : 'Choose who';

  function changeAudienceType(type: Schema<'AudienceType'>) {
    form.setValue('audienceType', type);
    form.setValue('audienceId', null);
  }

  return (
    <FormScreen
      eyebrow="Notices"
      title="Send a notice"
      form={{ ...form, isDirty: Boolean(form.values.title || form.values.body) }}
      submitLabel={audience ? `Send to ${formatRecipients(audience.recipientCount)}` : 'Send'}
    >
      <SummaryCard tone="brand" watermark="bullhorn">
        <SummaryHeader
          eyebrow={audience ? `To ${audience.name}` : 'To'}
          title={audience ? formatRecipients(audience.recipientCount) : placeholderTitle}
          subtitle="Sent to their inbox and their phone."
        />
      </SummaryCard>
      <ErrorBanner error={audienceQuery.error} />
      {!fixedAudienceId && (
        <>
          <SegmentedControl
            options={audienceOptions}
            value={audienceType}
            onChange={changeAudienceType}
          />
          {audienceType !== 'everyone' && (
            <GroupField
              key={audienceType}
              type={audienceType}
              {...form.getFieldProps('audienceId')}
            />
          )}
        </>
      )}
      <TextField
        label="Title"
        placeholder="Indoor pool today"
        {...getFocusProps('title')}
        {...form.getFieldProps('title')}
      />
      <TextField
        label="Message"
        multiline
        hint="We add your name at the end."
        {...getFocusProps('body')}
        {...form.getFieldProps('body')}
      />
    </FormScreen>
  );
}
