import type { PropsWithChildren } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';

export type ScreenLayoutProps = ScreenFrameProps & Pick<ScrollViewProps, 'refreshControl'>;

/** A header over a scrolling column of cards. */
export function Screen({
  refreshControl,
  children,
  ...frame
}: PropsWithChildren<ScreenLayoutProps>) {
  const padding = useContentPadding(Boolean(frame.footer));
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ ...padding, gap: spacing.gap }}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
