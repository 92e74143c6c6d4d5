import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { Row } from '../../../components/Row';
import { formatList } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useFamiliesQuery } from '../../../services/api/reports';

export function FamiliesScreen({ navigation }: ScreenProps<'Families'>) {
  const [search, setSearch] = useState('');
  const query = useFamiliesQuery(search);
  return (
    <ListScreen
      eyebrow="Console"
      title="Families"
      query={query}
      listHeader={<SearchField label="Search by child or parent" onSearch={setSearch} />}
      items={listPageItems(query.data)}
      getKey={(family) => family.id}
      renderItem={({ id: parentId, fullName, childNames }) => (
        <Row
          leading={<Avatar name={fullName} tone="brand" />}
          title={fullName}
          subtitle={formatList(childNames) || 'No children added'}
          onPress={() => navigation.navigate('Family', { parentId })}
        />
      )}
      emptyState={
        search
          ? {
              icon: 'magnify',
              title: 'No families match',
              message: 'Check the spelling, or try a first name.',
            }
          : {
              icon: 'account-group',
              title: 'No families yet',
              message: 'They appear here once they sign up.',
            }
      }
    />
  );
}
