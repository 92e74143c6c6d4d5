import { Pressable, View } from 'react-native';
import { Row, type RowProps } from '../Row';
import type { FieldProps } from './useForm';

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> &
  FieldProps<boolean> & { isDisabled?: boolean };

/** The whole row is the switch. It goes in a RowGroup. */
export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps) {
  const trackClasses = value ? 'items-end bg-success' : 'items-start bg-secondary';
  return (
    <Pressable
      role="switch"
      aria-label={row.title}
      aria-checked={Boolean(value)}
      disabled={isDisabled}
      className={`active:opacity-70 ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
      onPress={() => onChange(!value)}
    >
      <Row
        {...row}
        trailing={
          <View className={`w-12 rounded-full p-0.5 ${trackClasses}`}>
            <View className="h-6 w-6 rounded-full bg-white" />
          </View>
        }
      />
    </Pressable>
  );
}
