function toSvgUri(width: number, height: number, shapes: string): string {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 4}" height="${height * 4}" viewBox="0 0 ${width} ${height}">${shapes}</svg>`
    return `data:image/svg+xml,${encodeURIComponent(svg)}`
}

export const PORTRAIT_URI = toSvgUri(
    300,
    400,
    `
    <rect width="300" height="400" fill="#3B4856"/>
    <path d="M0 150h62v250H0zM236 110h64v290h-64z" fill="#34404C"/>
    <path d="M78 0v400M222 0v400M0 84h300M0 232h300" stroke="#465564" stroke-width="4"/>
    <path d="M28 400c0-96 44-146 122-146s122 50 122 146z" fill="#25303C"/>
    <path d="M70 400l12-124 36-18 26 58v84zM230 400l-12-124-36-18-26 58v84z" fill="#8F4A14"/>
    <path d="M132 216h36v44l-18 22-18-22z" fill="#A8734F"/>
    <circle cx="105" cy="176" r="9" fill="#A8734F"/><circle cx="195" cy="176" r="9" fill="#A8734F"/>
    <ellipse cx="150" cy="174" rx="45" ry="57" fill="#C08A63"/>
    <path d="M102 146c0-60 96-60 96 0z" fill="#F2C230"/>
    <rect x="143" y="97" width="14" height="46" rx="5" fill="#F8D660"/>
    <rect x="95" y="139" width="110" height="11" rx="5.5" fill="#DDA81A"/>
    <g fill="#33241B"><circle cx="132" cy="173" r="4"/><circle cx="168" cy="173" r="4"/></g>
    <g fill="none" stroke-linecap="round" stroke-width="3">
        <path d="M123 162q9-5 18-1M159 161q9-4 18 1" stroke="#33241B"/>
        <path d="M150 176l-4 16h7" stroke="#9A6744"/>
        <path d="M135 204q15 12 30 0" stroke="#6E3B2C"/>
    </g>`,
)

function drawSite(skyColor: string, wallColor: string): string {
    return toSvgUri(
        400,
        300,
        `
        <rect width="400" height="300" fill="${skyColor}"/>
        <circle cx="46" cy="46" r="20" fill="#FFF4CF"/>
        <rect x="80" y="80" width="200" height="180" fill="${wallColor}"/>
        <path d="M96 110h176M96 170h176M96 230h176" stroke="#43505E" stroke-width="30" stroke-dasharray="28 18"/>
        <path d="M72 66v194M144 66v194M216 66v194M288 66v194M72 140l72 60M216 200l72-60" stroke="#EEF1F5" stroke-width="3"/>
        <path d="M64 80h232M64 140h232M64 200h232" stroke="#A9773F" stroke-width="5"/>
        <path d="M344 260V22M220 36h168M344 22L240 36M250 36v22" stroke="#E5A817" stroke-width="6"/>
        <rect y="258" width="400" height="42" fill="#7C7468"/>
        <path d="M30 284l10-34 10 34zM306 288l10-34 10 34z" fill="#EE6C1F"/>`,
    )
}

export const SITE_URI = drawSite('#BBD7F0', '#B9B4AA')

export const LIBRARY_URIS = [
    drawSite('#F4D3AE', '#B5705A'),
    drawSite('#CBD2DA', '#8E9BA8'),
    SITE_URI,
]
