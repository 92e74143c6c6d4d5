import { useState, type ComponentProps } from 'react';
import { SafetyDetailsSheet } from '../../components/cards/SafetyDetailsSheet';
import { Row } from '../../components/Row';

interface SafetyDetailsRowProps {
  child: ComponentProps<typeof SafetyDetailsSheet>['child'] & { hasMedicalNotes: boolean };
}

/** Opens the medical notes and contacts of `child`. */
export function SafetyDetailsRow({ child }: SafetyDetailsRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { hasMedicalNotes } = child;
  return (
    <>
      <Row
        icon={hasMedicalNotes ? 'medical-bag' : 'phone-outline'}
        tone={hasMedicalNotes ? 'danger' : 'neutral'}
        title={hasMedicalNotes ? 'Medical note and contacts' : 'Emergency contacts'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SafetyDetailsSheet child={child} onClose={() => setIsOpen(false)} />}
    </>
  );
}
