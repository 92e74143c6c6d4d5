import { TextField, type TextFieldProps } from '../../components/fields/TextField';

export function NewPasswordField(props: TextFieldProps) {
  return (
    <TextField
      kind="newPassword"
      icon="lock-outline"
      hint="At least 12 characters. A few words together are easy to remember."
      {...props}
    />
  );
}
