import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../../components/Gradient';
import { Text } from '../../../components/Text';
import { TiltedIcon } from '../../../components/TiltedIcon';
import { Waves } from '../../../components/Waves';
import { tones } from '../../../theme/tokens';

export function SignInHero() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: tones.brand.gradient[0] }}>
      {isFocused && <StatusBar style="light" />}
      <Gradient tone="brand" />
      <View className="absolute inset-x-0 bottom-0 h-10 regular:h-[84px]">
        <Waves height="100%" color="white" opacity={0.35} />
      </View>
      <View className="gap-4 px-6 pb-11 regular:pb-28 regular:pt-7">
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
