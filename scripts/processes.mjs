import { spawnSync } from 'node:child_process'
import path from 'node:path'

import concurrently from 'concurrently'

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..')
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server')
const PYTHON_PATH = path.join(
    SERVER_DIRECTORY,
    '.venv',
    process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
)
const KILL_TIMEOUT_MS = 5000

function getServerOptions(env) {
    return {
        cwd: SERVER_DIRECTORY,
        env: {
            ...process.env,
            DJANGO_SETTINGS_MODULE: 'dev.settings',
            PYTHONUNBUFFERED: '1',
            ...env,
        },
    }
}

export function requireServerPackages() {
    const { status } = spawnSync(PYTHON_PATH, ['-c', 'import django, uvicorn'])
    if (status !== 0) {
        console.error(
            "The server's packages are missing from server/.venv. Install them with:\n\n    poetry -C server install\n",
        )
        process.exit(1)
    }
}

/** Applies the migrations and loads the demo company; exits if either fails. */
export function prepareDatabase(env = {}) {
    for (const command of [['migrate', '--verbosity=0'], ['load_demo_data']]) {
        const { status } = spawnSync(PYTHON_PATH, ['manage.py', ...command], {
            ...getServerOptions(env),
            stdio: 'inherit',
        })
        if (status !== 0) {
            process.exit(status ?? 1)
        }
    }
}

export function buildServerCommands({ uvicornArguments, env = {} }) {
    return [
        {
            name: 'server',
            command: `"${PYTHON_PATH}" -m uvicorn config.asgi:application ${uvicornArguments}`,
            ...getServerOptions(env),
        },
        {
            name: 'worker',
            command: `"${PYTHON_PATH}" manage.py run_worker`,
            ...getServerOptions(env),
        },
    ]
}

/** Runs the commands until one exits or this process receives a signal, then stops them all. */
export async function runCommands(commands) {
    const { result } = concurrently(commands, {
        cwd: ROOT_DIRECTORY,
        killOthersOn: ['failure', 'success'],
        killTimeout: KILL_TIMEOUT_MS,
        padPrefix: true,
        prefixColors: ['auto'],
    })
    try {
        await result
    } catch {
        // concurrently has already printed each command's exit code.
        process.exitCode = 1
    }
}
