import { View } from 'react-native';
import type { Schema } from '../../services/api/types';
import { colors, tones } from '../../theme/tokens';
import { Text } from '../Text';

const WIN = { letter: 'W', name: 'won', tone: 'success' } as const;
const DRAW = { letter: 'D', name: 'drew', tone: 'neutral' } as const;
const LOSS = { letter: 'L', name: 'lost', tone: 'danger' } as const;
const MARKS = {
  win: WIN,
  shootoutWin: WIN,
  draw: DRAW,
  loss: LOSS,
  shootoutLoss: LOSS,
  forfeit: LOSS,
};

interface RecentFormProps {
  /** Oldest first. */
  outcomes: Schema<'MatchOutcome'>[];
  isOnGradient?: boolean;
}

export function RecentForm({ outcomes, isOnGradient = false }: RecentFormProps) {
  if (outcomes.length === 0) return null;
  const marks = outcomes.map((outcome) => MARKS[outcome]);
  return (
    <View
      accessible
      role="img"
      aria-label={`Recent form: ${marks.map((mark) => mark.name).join(', ')}`}
      className="flex-row gap-0.5 regular:gap-1"
    >
      {marks.map((mark, index) => {
        const gradientFill = mark === WIN ? colors.accent : colors.panel;
        return (
          <View
            key={index}
            className="h-5 w-5 items-center justify-center rounded-full regular:h-6 regular:w-6"
            style={{ backgroundColor: isOnGradient ? gradientFill : tones[mark.tone].tint }}
          >
            <Text
              variant="pill"
              color={mark === WIN ? 'ink' : 'white'}
              tone={isOnGradient ? undefined : mark.tone}
              allowFontScaling={false}
            >
              {mark.letter}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
