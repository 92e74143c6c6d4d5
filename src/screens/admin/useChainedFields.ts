import { useFocusChain } from '../../components/fields/useFocusChain';
import type { Form } from '../../components/fields/useForm';

/** Returns `form.getFieldProps` for the fields in `names`, with a return key to the next one. */
export function useChainedFields<Values extends object, Name extends keyof Values & string>(
  form: Form<Values>,
  names: readonly Name[],
) {
  const getFocusProps = useFocusChain(names);
  return <Field extends Name>(name: Field) => ({
    ...form.getFieldProps(name),
    ...getFocusProps(name),
  });
}
