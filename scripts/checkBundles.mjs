// Fails if an exported phone bundle is too large or contains development code.
import { readBundles } from './bundles.mjs'

const MAX_BUNDLE_BYTES = 9_000_000
const ENTRY_PATH = '/src/main.tsx'
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|server|src\/test)\//

function findProblems({ sizeBytes, sourcePaths }) {
    const problems = sourcePaths
        .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
        .map((sourcePath) => `contains ${sourcePath}`)
    // Without this, a change in the source map's path format would pass unnoticed.
    if (!sourcePaths.includes(ENTRY_PATH)) {
        problems.push(`has no ${ENTRY_PATH} in its source map`)
    }
    if (sizeBytes > MAX_BUNDLE_BYTES) {
        problems.push(
            `is ${sizeBytes} bytes, above the limit of ${MAX_BUNDLE_BYTES}`,
        )
    }
    return problems
}

for (const bundle of readBundles()) {
    console.log(
        `${bundle.platform} bundle: ${(bundle.sizeBytes / 1e6).toFixed(2)} MB, ${bundle.sourcePaths.length} modules`,
    )
    for (const problem of findProblems(bundle)) {
        console.error(`The ${bundle.platform} bundle ${problem}`)
        process.exitCode = 1
    }
}
