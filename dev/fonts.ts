import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular'
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium'
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold'

// In a web bundle, a font module evaluates to its URL.
const FONT_URLS_BY_WEIGHT = {
    400: Roboto_400Regular,
    500: Roboto_500Medium,
    700: Roboto_700Bold,
}

/** Loads Android's system font. */
export async function loadRoboto(): Promise<void> {
    const fontFaces = Object.entries(FONT_URLS_BY_WEIGHT).map(
        ([weight, url]) => new FontFace('Roboto', `url("${url}")`, { weight }),
    )
    fontFaces.forEach((fontFace) => document.fonts.add(fontFace))
    await Promise.all(fontFaces.map((fontFace) => fontFace.load()))
}
