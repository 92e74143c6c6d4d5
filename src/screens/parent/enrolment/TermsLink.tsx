import { useState } from 'react';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { LinkButton } from '../../../components/LinkButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSettingsQuery } from '../../../services/api/settings';

/** Opens the school's enrolment terms; nothing if the school has none. */
export function TermsLink() {
  const [isOpen, setIsOpen] = useState(false);
  const query = useSettingsQuery();
  if (query.data?.enrolmentTerms === '') return null;
  return (
    <>
      <LinkButton
        prefix="By enrolling you accept our"
        label="terms"
        className="-mb-2"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Enrolment terms" onClose={() => setIsOpen(false)}>
          {query.data ? (
            <Text>{query.data.enrolmentTerms}</Text>
          ) : (
            <QueryPlaceholder query={query} hasSummary={false} />
          )}
        </Sheet>
      )}
    </>
  );
}
