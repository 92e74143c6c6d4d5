import { RowGroup } from '../../../components/Card';
import { CheckRow } from '../../../components/fields/CheckRow';
import { Field } from '../../../components/fields/Field';
import { getInputErrorMessage, type FieldProps } from '../../../components/fields/useForm';
import type { Schema } from '../../../services/api/types';
import { ROLE_NAMES } from '../../common/account/PersonCard';

const ROLE_DESCRIPTIONS: Record<Schema<'Role'>, string> = {
  coach: 'Their own classes, camps and teams',
  admin: 'Everything, including families and money',
  parent: 'Leaves the staff and keeps their own family',
};

interface RoleFieldProps<Role> extends FieldProps<Role> {
  label: string;
  roles: readonly Role[];
}

export function RoleField<Role extends Schema<'Role'>>(props: RoleFieldProps<Role>) {
  const { label, roles, value, onChange, error } = props;
  return (
    <Field label={label} errorMessage={getInputErrorMessage(error)}>
      <RowGroup>
        {roles.map((role) => (
          <CheckRow
            key={role}
            role="radio"
            label={ROLE_NAMES[role]}
            description={ROLE_DESCRIPTIONS[role]}
            isChecked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
