import type { SystemAdapter } from '../system'

/** iOS has no wallpaper colours, and lacks the native views that the Android module imports. */
export const getWallpaperColors: SystemAdapter['getWallpaperColors'] = () =>
    null
