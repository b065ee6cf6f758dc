import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';

/** Loads the bundled fonts and returns whether loading has ended. A failure leaves system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    BricolageGrotesque_700Bold,
    NunitoSans_400Regular,
    NunitoSans_800ExtraBold,
    SpaceGrotesk_700Bold,
  });
  return isLoaded || error !== null;
}
