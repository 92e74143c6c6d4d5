import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { getFullName } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

const TOGGLES = [
  { present: true, label: 'Present', icon: 'check', checkedClass: 'bg-success' },
  { present: false, label: 'Absent', icon: 'close', checkedClass: 'bg-cap-red' },
] as const;

interface AttendanceTogglesProps {
  child: Pick<Schema<'SessionRosterChild'>, 'firstName' | 'lastName' | 'present'>;
  /** Called with null when the checked toggle is pressed again. */
  onChange(present: boolean | null): void;
}

export function AttendanceToggles({ child, onChange }: AttendanceTogglesProps) {
  return (
    <View className="flex-row gap-1.5">
      {TOGGLES.map(({ present, label, icon, checkedClass }) => {
        const isChecked = child.present === present;
        return (
          <Pressable
            key={label}
            role="checkbox"
            aria-label={`${label}: ${getFullName(child)}`}
            aria-checked={isChecked}
            hitSlop={{ top: 10, bottom: 10 }}
            className={`h-touch w-touch items-center justify-center rounded-chip active:opacity-60 ${isChecked ? checkedClass : 'bg-subtle'}`}
            onPress={() => onChange(isChecked ? null : present)}
          >
            <Icon name={icon} size={24} color={isChecked ? 'white' : 'secondary'} />
          </Pressable>
        );
      })}
    </View>
  );
}
