import type { PropsWithChildren } from 'react';
import { Sheet } from '../Sheet';
import { confirmDiscard, FormFooter, type FormFooterProps } from './FormFooter';

interface FormSheetProps extends PropsWithChildren, FormFooterProps {
  title: string;
  onClose(): void;
}

/** A Sheet for a short form, with a question before edits are discarded. */
export function FormSheet({ title, onClose, children, ...footer }: FormSheetProps) {
  async function requestClose() {
    if (!footer.form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={title} footer={<FormFooter {...footer} />} onClose={() => void requestClose()}>
      {children}
    </Sheet>
  );
}
