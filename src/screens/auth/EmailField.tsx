import { TextField, type TextFieldProps } from '../../components/fields/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Email"
      kind="email"
      icon="email-outline"
      placeholder="you@example.com"
      {...props}
    />
  );
}
