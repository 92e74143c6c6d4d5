import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { Pressable, ScrollView } from 'react-native';
import { colors, tones, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A selected chip that starts beyond this offset is scrolled back to it. */
const MAX_SELECTED_OFFSET = 160;

const RevealChipContext = createContext<((offset: number) => void) | null>(null);

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({ label, isSelected, onPress, icon, tone = 'brand' }: ChipProps) {
  const revealChip = useContext(RevealChipContext);
  const [offset, setOffset] = useState(0);
  useEffect(() => {
    if (isSelected) revealChip?.(offset);
  }, [isSelected, offset, revealChip]);

  const color = isSelected ? 'white' : 'body';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-touch flex-row items-center gap-1 rounded-chip px-3 active:opacity-70"
      style={{ backgroundColor: isSelected ? tones[tone].gradient[0] : colors.subtle }}
      onLayout={(event) => setOffset(event.nativeEvent.layout.x)}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A row of chips or filters that scrolls to the edges of the screen. */
export function ChipRow({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const revealChip = useCallback(
    (offset: number) =>
      scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - MAX_SELECTED_OFFSET) }),
    [],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}
