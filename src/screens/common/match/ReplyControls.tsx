import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Divider } from '../../../components/Card';
import { FormSheet } from '../../../components/fields/FormSheet';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { formatTime } from '../../../domain/dates';
import { useReplyMutation } from '../../../services/api/matchDay';
import type { Schema } from '../../../services/api/types';
import { useIsOnline } from '../../../services/offline/connectivity';

const REPLY_OPTIONS = [
  { isAvailable: true, label: 'Can play', icon: 'check', selectedClass: 'bg-success' },
  { isAvailable: false, label: "Can't play", icon: 'close', selectedClass: 'bg-cap-red' },
] as const;

interface ReplyOptionProps {
  option: (typeof REPLY_OPTIONS)[number];
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function ReplyOption({ option, isSelected, isDisabled, onPress }: ReplyOptionProps) {
  const color = isSelected ? 'white' : 'body';
  const surfaceClass = isSelected ? option.selectedClass : 'bg-subtle';
  return (
    <Pressable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      disabled={isDisabled}
      className={`min-h-control flex-1 flex-row items-center justify-center gap-1.5 rounded-control px-2 active:opacity-70 ${surfaceClass}`}
      onPress={onPress}
    >
      <Icon name={option.icon} size={20} color={color} />
      <Text variant="rowTitle" color={color} className="shrink">
        {option.label}
      </Text>
    </Pressable>
  );
}

interface ReplyProps {
  match: Schema<'MatchDetail'>;
  child: Schema<'MatchChild'>;
}

function ReasonSheet({ match, child, onClose }: ReplyProps & { onClose(): void }) {
  const mutation = useReplyMutation({ matchId: match.id, childId: child.childId });
  const form = useForm<{ reason: string }>({
    initialValues: { reason: child.availability?.reason ?? '' },
    submit: ({ reason }) => mutation.mutateAsync({ isAvailable: false, reason }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={`Why can't ${child.firstName} play?`}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        label="Reason (optional)"
        hint="Only the coach and administrators see this."
        autoFocus
        onSubmitEditing={form.submit}
        {...form.getFieldProps('reason')}
      />
    </FormSheet>
  );
}

export function ReplyControls({ match, child }: ReplyProps) {
  const mutation = useReplyMutation({ matchId: match.id, childId: child.childId });
  const isOnline = useIsOnline();
  const toast = useToast();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const availability = { ...child.availability, ...(mutation.isPending && mutation.variables) };

  function sendReply(body: { isAvailable: boolean; takesBus?: boolean }) {
    mutation.mutate(body, { onError: toast.showError });
  }

  return (
    <>
      <View className="gap-1.5 pb-3">
        <View
          role="radiogroup"
          aria-label={`Reply for ${child.firstName}`}
          className="flex-row gap-2"
        >
          {REPLY_OPTIONS.map((option) => (
            <ReplyOption
              key={option.label}
              option={option}
              isSelected={availability.isAvailable === option.isAvailable}
              isDisabled={!isOnline}
              onPress={() => sendReply({ isAvailable: option.isAvailable })}
            />
          ))}
        </View>
        {!isOnline && (
          <Text variant="caption" color="warning" className="text-center">
            {"You're offline. Reconnect to reply."}
          </Text>
        )}
      </View>
      {availability.isAvailable === true && match.busDepartsAt && (
        <>
          <Divider />
          <SwitchRow
            icon="bus"
            tone="warning"
            title="Taking the bus"
            subtitle={`Leaves at ${formatTime(match.busDepartsAt)}`}
            value={availability.takesBus ?? false}
            isDisabled={!isOnline}
            onChange={(takesBus) => sendReply({ isAvailable: true, takesBus })}
          />
        </>
      )}
      {availability.isAvailable === false && (
        <>
          <Divider />
          <Row
            icon="message-text-outline"
            title={availability.reason ? 'Reason' : 'Add a reason'}
            subtitle={availability.reason ?? 'Optional'}
            onPress={() => setIsReasonOpen(true)}
          />
        </>
      )}
      {isReasonOpen && (
        <ReasonSheet match={match} child={child} onClose={() => setIsReasonOpen(false)} />
      )}
    </>
  );
}
