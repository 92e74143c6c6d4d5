import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

/** True once loading has ended. After a failure the app renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Inter_500Medium,
    Inter_700Bold,
    Inter_900Black,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
