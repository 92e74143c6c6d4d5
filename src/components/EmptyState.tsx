import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Text } from './Text';
import { TiltedIcon } from './TiltedIcon';
import { Waves } from './Waves';

export interface EmptyStateProps extends PropsWithChildren {
  icon?: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <Card className="overflow-hidden">
      <View className="h-32 items-center bg-sky pt-6">
        <Waves height={60} color="wave" />
        <TiltedIcon icon={icon} />
      </View>
      <View className="gap-3.5 px-gutter pb-gutter pt-1">
        <View className="gap-1">
          <Text role="heading" variant="section" className="text-center">
            {title}
          </Text>
          <Text className="text-center">{message}</Text>
        </View>
        {action && <Button {...action} />}
        {children}
      </View>
    </Card>
  );
}
