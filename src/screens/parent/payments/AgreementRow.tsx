import { useState } from 'react';
import { Row } from '../../../components/Row';
import { AgreementSheet } from './AgreementSheet';

/** Opens the direct debit agreement. It goes in a RowGroup. */
export function AgreementRow() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="file-document-outline"
        title="Direct debit agreement"
        subtitle="Your rights and our terms"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AgreementSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
