import { View } from 'react-native';

export function UnreadDot() {
  return (
    <View accessible role="img" aria-label="Unread" className="h-2.5 w-2.5 rounded-full bg-link" />
  );
}
