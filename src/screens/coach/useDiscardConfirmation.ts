import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../../components/fields/FormFooter';

/** Asks before the user leaves the screen while `isDirty`. `goBackAfterSave` leaves without asking. */
export function useDiscardConfirmation(isDirty: boolean) {
  const navigation = useNavigation();
  // A ref, because the navigation happens before the next render.
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    goBackAfterSave() {
      isSavedRef.current = true;
      navigation.goBack();
    },
  };
}
