import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useToast } from '../../../components/Toast';
import { formatCount } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

type SaveResult = { id: string } | Schema<'AdminOfferingUpdate'>;

function describeOverlaps(overlaps: Schema<'AdminOfferingUpdate'>['overlaps']): string {
  const sentences = overlaps.map(
    ({ childName, otherName }) => `${childName} also has ${otherName}.`,
  );
  return [...sentences, 'Families have been told.'].join('\n');
}

/** Leaves an editor after a save. Overlaps are first reported in `overlapDialog`, which it renders. */
export function useEditorExit(openCreatedOffering: (id: string) => void) {
  const navigation = useNavigation();
  const toast = useToast();
  const [overlapMessage, setOverlapMessage] = useState<string | null>(null);

  function exitEditor(result: SaveResult) {
    if (!('overlaps' in result)) return openCreatedOffering(result.id);
    if (result.overlaps.length > 0) return setOverlapMessage(describeOverlaps(result.overlaps));
    const familyCount = result.notifiedFamilyCount;
    toast.showSuccess(
      familyCount > 0
        ? `Saved. ${formatCount(familyCount, 'family', 'families')} told of the new time.`
        : 'Saved',
    );
    navigation.goBack();
  }

  function closeDialog() {
    setOverlapMessage(null);
    navigation.goBack();
  }

  const overlapDialog = overlapMessage !== null && (
    <Dialog
      icon="calendar-alert"
      tone="warning"
      title="Saved, but the new time clashes"
      message={overlapMessage}
      onClose={closeDialog}
    >
      <Button label="Done" onPress={closeDialog} />
    </Dialog>
  );
  return { exitEditor, overlapDialog };
}
