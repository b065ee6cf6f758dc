// The package roots would bundle every weight.
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

/** The bundled font files, by the family names in `theme.ts`. */
export const FONT_ASSETS = {
  BricolageGrotesque_700Bold,
  NunitoSans_400Regular,
  NunitoSans_800ExtraBold,
  SpaceGrotesk_700Bold,
};
