import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'dist'

export function readJson(filePath) {
    return JSON.parse(readFileSync(filePath, 'utf8'))
}

/** Describes the bundles that `expo export --source-maps` wrote. A source path starts with `/`, the project root. */
export function readBundles() {
    const { fileMetadata } = readJson(
        path.join(OUTPUT_DIRECTORY, 'metadata.json'),
    )
    return ['android', 'ios'].map((platform) => {
        const bundlePath = path.join(
            OUTPUT_DIRECTORY,
            fileMetadata[platform].bundle,
        )
        return {
            platform,
            sizeBytes: statSync(bundlePath).size,
            sourcePaths: readJson(`${bundlePath}.map`).sources,
        }
    })
}
