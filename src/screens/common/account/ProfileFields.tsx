import { SectionHeader } from '../../../components/SectionHeader';
import { TextField } from '../../../components/fields/TextField';
import { useFocusChain } from '../../../components/fields/useFocusChain';
import type { Form } from '../../../components/fields/useForm';
import type { Schema } from '../../../services/api/types';

const FIELD_NAMES = ['fullName', 'mobile', 'emergencyName', 'emergencyPhone'] as const;

export function ProfileFields({ form }: { form: Form<Schema<'ProfileInput'>> }) {
  const getFocusProps = useFocusChain(FIELD_NAMES, form.submit);
  const getProps = (name: (typeof FIELD_NAMES)[number]) => ({
    ...form.getFieldProps(name),
    ...getFocusProps(name),
  });

  return (
    <>
      <TextField
        label="Full name"
        kind="name"
        icon="account-outline"
        autoComplete="name"
        {...getProps('fullName')}
      />
      <TextField
        label="Mobile"
        kind="phone"
        icon="cellphone"
        placeholder="0412 345 678"
        {...getProps('mobile')}
      />
      <SectionHeader title="Emergency contact" />
      <TextField
        label="Contact's name"
        kind="name"
        icon="account-heart-outline"
        autoComplete="off"
        hint="Who we call if we can't reach you."
        {...getProps('emergencyName')}
      />
      <TextField
        label="Contact's phone"
        kind="phone"
        icon="phone-outline"
        autoComplete="off"
        hint="A mobile, or a landline with its area code."
        {...getProps('emergencyPhone')}
      />
    </>
  );
}
