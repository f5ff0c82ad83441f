import { expect, it } from '@jest/globals'

import { lightTheme } from './theme'
import { applyWallpaperColors } from './wallpaperTheme'

const WALLPAPER_COLORS = {
    ...lightTheme.colors,
    primary: '#006A6AFF',
    tertiary: '#000000FF',
    error: '#000000FF',
    surfaceContainerLow: '#EFF5F4FF',
    surfaceContainer: '#E9EFEEFF',
    surfaceContainerHigh: '#E3E9E9FF',
    surfaceContainerHighest: '#DDE4E3FF',
}

it('takes the accent and card colours from the wallpaper', () => {
    expect(
        applyWallpaperColors(lightTheme, WALLPAPER_COLORS).colors,
    ).toMatchObject({ primary: '#006A6AFF', card: '#E9EFEEFF' })
})

it('keeps the status colours', () => {
    expect(
        applyWallpaperColors(lightTheme, WALLPAPER_COLORS).colors,
    ).toMatchObject({
        success: '#186C3C',
        warning: '#845400',
        error: '#BA1A1A',
        tertiary: '#6A548D',
    })
})
