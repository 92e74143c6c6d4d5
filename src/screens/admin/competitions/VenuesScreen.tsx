import { useState } from 'react';
import { ListScreen } from '../../../components/layout/ListScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { Schema } from '../../../services/api/types';
import { useVenuesQuery } from '../../../services/api/venues';
import { VenueSheet } from './VenueSheet';

export function VenuesScreen() {
  const query = useVenuesQuery();
  const [editor, setEditor] = useState<{ venue?: Schema<'CompetitionVenue'> } | null>(null);
  return (
    <>
      <ListScreen
        eyebrow="Water polo"
        title="Venues"
        query={query}
        items={query.data}
        getKey={(venue) => venue.id}
        getSectionTitle={(venue) => (venue.isArchived ? 'Archived' : 'In use')}
        renderItem={(venue) => (
          <Row
            icon="map-marker-outline"
            tone={venue.isArchived ? 'neutral' : 'water_polo'}
            title={venue.name}
            subtitle={
              venue.address || (
                <Text variant="caption" weight="bold" color="warning">
                  No address yet
                </Text>
              )
            }
            onPress={() => setEditor({ venue })}
          />
        )}
        emptyState={{
          icon: 'map-marker-outline',
          title: 'No venues yet',
          message: 'Add the pools that host matches, so families know where to go.',
        }}
        footer={<OnlineButton label="New venue" icon="plus" onPress={() => setEditor({})} />}
      />
      {editor && <VenueSheet venue={editor.venue} onClose={() => setEditor(null)} />}
    </>
  );
}
