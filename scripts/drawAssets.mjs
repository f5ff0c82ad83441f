// Draws the app's icons into assets/. Usage: CHROMIUM_PATH=<executable> node scripts/drawAssets.mjs
import { chromium } from '@playwright/test'

const BRAND_COLOR = '#135EAF'

// A map pin whose head is a clock face, 100 units high and centred on the origin.
const LOGO = `
    <path fill="white" fill-rule="evenodd" d="M0-50a39 39 0 0 1 39 39c0 24-23 47-36 59.6a4.4 4.4 0 0 1-6 0C-16 36-39 13-39-11A39 39 0 0 1 0-50zM0-38a27 27 0 1 0 0 54a27 27 0 1 0 0-54z"/>
    <path fill="none" stroke="white" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round" d="M0-28v17l12 8"/>`

// Android masks an adaptive icon to its central 61%, so its logo is smaller.
const ASSETS = [
    { name: 'icon', sizePx: 1024, logoScale: 0.66, background: BRAND_COLOR },
    { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.46 },
    { name: 'splash-icon', sizePx: 1024, logoScale: 0.9 },
    { name: 'notification-icon', sizePx: 96, logoScale: 0.92 },
]

function buildHtml({ logoScale, background = 'transparent' }) {
    const extent = 100 / logoScale
    const viewBox = [-extent / 2, -extent / 2, extent, extent].join(' ')
    return `<body style="margin: 0; background: ${background}"><svg display="block" viewBox="${viewBox}">${LOGO}</svg>`
}

const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
    args: ['--disable-background-networking'],
})
for (const asset of ASSETS) {
    const page = await browser.newPage({
        viewport: { width: asset.sizePx, height: asset.sizePx },
    })
    await page.setContent(buildHtml(asset))
    await page.screenshot({
        path: `assets/${asset.name}.png`,
        omitBackground: true,
    })
}
await browser.close()
