import type { PropsWithChildren } from 'react';
import type { ScrollViewProps } from 'react-native';
import { FieldScrollView } from '../fields/FieldScrollView';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';

type ScreenLayoutProps = ScreenFrameProps & Pick<ScrollViewProps, 'refreshControl'>;

/** A header over a scrolling column of cards. */
export function Screen({
  refreshControl,
  children,
  ...frame
}: PropsWithChildren<ScreenLayoutProps>) {
  const padding = useContentPadding(Boolean(frame.footer));
  return (
    <ScreenFrame {...frame}>
      <FieldScrollView refreshControl={refreshControl} contentContainerStyle={padding}>
        {children}
      </FieldScrollView>
    </ScreenFrame>
  );
}
