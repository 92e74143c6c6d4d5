import { useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../domain/dates';
import type { Schema } from '../../services/api/types';
import type { Tone } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

const COLLAPSED_NOTE_COUNT = 2;

function NoteCard({ note, tone }: { note: Schema<'CoachNote'>; tone: Tone }) {
  const coachName = note.coachName ?? 'Former coach';
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={coachName} tone={tone} />
        <View className="flex-1">
          <Text variant="rowTitle">{coachName}</Text>
          <Text variant="caption">{formatDate(note.date, 'withYear')}</Text>
        </View>
      </View>
      <Text>{note.text}</Text>
    </Card>
  );
}

interface CoachNotesProps {
  title: string;
  /** Newest first. */
  notes: Schema<'CoachNote'>[];
  tone: Tone;
}

/** A section with the latest notes and a link to the rest; nothing if there is no note. */
export function CoachNotes({ title, notes, tone }: CoachNotesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length === 0) return null;

  const link = {
    label: isExpanded ? 'Show fewer' : `Show all ${notes.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader title={title} link={notes.length > COLLAPSED_NOTE_COUNT ? link : undefined} />
      {(isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT)).map((note) => (
        <NoteCard key={note.id} note={note} tone={tone} />
      ))}
    </>
  );
}
