import {
    getMaterialColors,
    isDynamicColorAvailable,
} from '@expo/ui/jetpack-compose'

import type { ColorScheme, WallpaperColors } from '../system'

export function getWallpaperColors(
    scheme: ColorScheme,
): WallpaperColors | null {
    return isDynamicColorAvailable ? getMaterialColors({ scheme }) : null
}
