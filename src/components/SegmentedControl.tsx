import { Pressable, View } from 'react-native';
import { colors, shadows } from '../theme/tokens';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const SELECTED_STYLE = { backgroundColor: colors.white, boxShadow: shadows.card };

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-control bg-subtle p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            className="min-h-10 flex-1 items-center justify-center rounded-xl px-1 active:opacity-70"
            style={isSelected ? SELECTED_STYLE : undefined}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              color={isSelected ? 'ink' : 'body'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
