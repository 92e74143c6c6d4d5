import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { confirmDiscard, FormFooter, type FormFooterProps } from '../fields/FormFooter';
import type { HeaderProps } from './Header';
import { Screen } from './Screen';

/** A Screen for a form: a fixed submit button, and a question before edits are discarded. */
export function FormScreen({
  form,
  submitLabel,
  submitVariant,
  children,
  ...header
}: PropsWithChildren<HeaderProps & FormFooterProps>) {
  const navigation = useNavigation();

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (form.checkIsSaved() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (
    <Screen
      {...header}
      footer={<FormFooter form={form} submitLabel={submitLabel} submitVariant={submitVariant} />}
    >
      {children}
    </Screen>
  );
}
