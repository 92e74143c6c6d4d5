import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FormFooter } from '../../../components/fields/FormFooter';
import { SelectField } from '../../../components/fields/Select';
import { useForm } from '../../../components/fields/useForm';
import { Sheet } from '../../../components/Sheet';
import { formatCount } from '../../../domain/text';
import { useCopyClassesMutation } from '../../../services/api/adminTerms';
import type { Schema } from '../../../services/api/types';
import { describeClassCopy } from './termText';

interface CopyClassesSheetProps {
  term: Schema<'AdminTerm'>;
  /** The latest first. */
  sourceTerms: Schema<'AdminTerm'>[];
  onClose(): void;
}

export function CopyClassesSheet({ term, sourceTerms, onClose }: CopyClassesSheetProps) {
  const mutation = useCopyClassesMutation(term.id);
  const previousTerm = sourceTerms.find(({ startDate }) => startDate < term.startDate);
  const form = useForm<{ sourceTermId: string }>({
    initialValues: { sourceTermId: previousTerm?.id ?? null },
    submit: mutation.mutateAsync,
  });

  // Both branches return a Sheet, so its modal stays mounted: iOS cannot replace a modal in one step.
  if (mutation.data) {
    const { copiedCount } = mutation.data;
    return (
      <Sheet
        title="Copy classes"
        footer={<Button label="Done" onPress={onClose} />}
        onClose={onClose}
      >
        <EmptyState
          icon="content-copy"
          title={
            copiedCount > 0
              ? `${formatCount(copiedCount, 'class', 'classes')} copied`
              : 'Nothing to copy'
          }
          message={describeClassCopy(mutation.data)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Copy classes"
      footer={<FormFooter form={form} submitLabel={`Copy into ${term.name}`} />}
      onClose={onClose}
    >
      <SelectField
        label="Copy from"
        options={sourceTerms.map(({ id, name, classCount }) => ({
          value: id,
          label: name,
          description: formatCount(classCount, 'class', 'classes'),
        }))}
        {...form.getFieldProps('sourceTermId')}
      />
      <Banner message="Times, coaches, prices and linked teams come across, and the classes open for enrolment. Children don't come across: families enrol again." />
    </Sheet>
  );
}
