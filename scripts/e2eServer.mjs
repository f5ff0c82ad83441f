// Starts the API server and the worker for Playwright, on a temporary data directory.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import {
    buildServerCommands,
    prepareDatabase,
    requireServerPackages,
    runCommands,
} from './processes.mjs'

const { SERVER_PORT } = process.env
if (!SERVER_PORT) {
    throw new Error('SERVER_PORT must be set')
}

requireServerPackages()

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'shiftpin-e2e-'))
process.on('exit', () => {
    rmSync(dataDirectory, { recursive: true, force: true })
})

const env = { DATA_DIRECTORY: dataDirectory }
prepareDatabase(env)
await runCommands(
    buildServerCommands({
        uvicornArguments: `--port ${SERVER_PORT} --log-level warning`,
        env,
    }),
)
