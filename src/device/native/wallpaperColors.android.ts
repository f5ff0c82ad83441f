import {
    getMaterialColors,
    isDynamicColorAvailable,
} from '@expo/ui/jetpack-compose'

import type { WallpaperColors } from '../../theme/wallpaperTheme'
import type { ColorScheme } from '../system'

export function getWallpaperColors(
    scheme: ColorScheme,
): WallpaperColors | null {
    return isDynamicColorAvailable ? getMaterialColors({ scheme }) : null
}
