import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getImageUri } from '../../services/api/news';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';

interface PostImageProps {
  imageUrl: string | null;
  /** The size and corners. */
  className: string;
}

/** A gradient stands in while the image loads, offline, and for a post without one. */
export function PostImage({ imageUrl, className }: PostImageProps) {
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden ${className}`}>
      <Gradient tone="brand" />
      <Icon name="bullhorn-variant-outline" size={28} color="white" />
      {imageUrl ? (
        <Image
          source={{ uri: getImageUri(imageUrl) }}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
