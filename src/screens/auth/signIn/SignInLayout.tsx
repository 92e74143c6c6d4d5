import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../../components/Gradient';
import { Text } from '../../../components/Text';
import { TiltedIcon } from '../../../components/TiltedIcon';
import { Waves } from '../../../components/Waves';
import { tones } from '../../../theme/tokens';

function Hero() {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: tones.brand.gradient[0] }}>
      <Gradient tone="brand" />
      <View className="absolute inset-x-0 bottom-0 h-10 regular:h-[84px]">
        <Waves height="100%" color="white" opacity={0.35} />
      </View>
      <View className="gap-4 px-gutter pb-11 regular:pb-28 regular:pt-7">
        <View className="hidden regular:flex">
          <TiltedIcon />
        </View>
        <View>
          <Text variant="display" color="white" numberOfLines={1} adjustsFontSizeToFit>
            Tumbleturn
          </Text>
          <Text color="white">Swimming, diving and water polo</Text>
        </View>
      </View>
    </View>
  );
}

/** The app's name on a gradient that reaches under the status bar, above a scrolling form. */
export function SignInLayout({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        className="bg-white"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <Hero />
        <View className="gap-gap px-gutter pb-gutter pt-2">{children}</View>
      </ScrollView>
      {/* Keeps the light status bar legible when the form scrolls under it. */}
      {isScrolled && (
        <View className="absolute inset-x-0 top-0" style={{ height: insets.top }}>
          <Gradient tone="brand" />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
