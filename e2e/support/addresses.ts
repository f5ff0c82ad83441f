// The defaults differ from those of `npm run dev`, so a test run never writes to its data.
export const SERVER_PORT = process.env.SERVER_PORT ?? '8010'
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8092'

export const API_BASE_URL = `http://127.0.0.1:${SERVER_PORT}`
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`
