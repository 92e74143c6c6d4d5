import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { computeDistanceKm, formatDistance } from '../../../domain/distance';
import type { Schema } from '../../../services/api/types';
import { usePosition } from '../../../services/permissions/position';

export function GettingHereCard({ venue }: { venue: Schema<'HomeVenue'> }) {
  const { position, isUnavailable, canOptIn, optIn } = usePosition();
  const { latitude, longitude } = venue;
  const destination = latitude !== null && longitude !== null ? { latitude, longitude } : null;

  return (
    <Card className="px-3.5 py-0.5">
      <Row
        icon="map-marker-outline"
        tone="swimming"
        title="Getting here"
        subtitle={
          <>
            {position && destination && (
              <Text variant="caption" weight="bold" tone="swimming">
                {formatDistance(computeDistanceKm(position, destination))}
              </Text>
            )}
            <Text variant="caption" selectable>
              {`${venue.name}\n${venue.address}`.trim()}
            </Text>
            {isUnavailable && !position && (
              <Text variant="caption" color="warning">
                Your phone couldn't find your location.
              </Text>
            )}
          </>
        }
      />
      {canOptIn && destination && (
        <View className="gap-2 pb-3">
          <Button
            label="Show my distance"
            icon="crosshairs-gps"
            variant="subtle"
            size="small"
            onPress={optIn}
          />
          <Text variant="caption" className="text-center">
            Your location never leaves your phone.
          </Text>
        </View>
      )}
    </Card>
  );
}
