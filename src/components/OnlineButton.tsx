import { View } from 'react-native';
import { useIsOnline } from '../services/offline/connectivity';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface OnlineButtonProps extends ButtonProps {
  offlineReason?: string;
  isOnGradient?: boolean;
}

/** A button whose action needs the server. Offline, it is disabled and says why. */
export function OnlineButton({
  offlineReason = "You're offline. Reconnect to do this.",
  isOnGradient = false,
  className = '',
  ...props
}: OnlineButtonProps) {
  const isOnline = useIsOnline();
  return (
    <View className={`gap-1.5 ${className}`}>
      <Button {...props} isDisabled={props.isDisabled || !isOnline} />
      {!isOnline && (
        <Text variant="caption" color={isOnGradient ? 'white' : 'warning'} className="text-center">
          {offlineReason}
        </Text>
      )}
    </View>
  );
}
