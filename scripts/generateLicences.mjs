// Writes the list behind the open-source licences screen. Run `npm run build` first.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { readBundles, readJson } from './bundles.mjs'

const OUTPUT_PATH = 'assets/open-source-licences.json'
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//

/** Returns one line for each paragraph. Hermes stores a paragraph that licences share only once. */
function splitParagraphs(text) {
    return text
        .trim()
        .split(/\r?\n\r?\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .filter(Boolean)
}

function describePackage(directory) {
    const { name, license } = readJson(path.join(directory, 'package.json'))
    if (typeof license !== 'string') {
        throw new Error(`${directory}/package.json has no license string`)
    }
    const filename = readdirSync(directory).find((entry) =>
        /^licen[cs]e/i.test(entry),
    )
    const text = filename
        ? readFileSync(path.join(directory, filename), 'utf8')
        : ''
    return { name, licence: license, paragraphs: splitParagraphs(text) }
}

const bundledDirectories = readBundles()
    .flatMap(({ sourcePaths }) => sourcePaths)
    .flatMap(
        (sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[1] ?? [],
    )
// A dependency with only native code is in no bundle.
const dependencyDirectories = Object.keys(
    readJson('package.json').dependencies,
).map((name) => `node_modules/${name}`)

const packagesByName = new Map(
    [...new Set([...bundledDirectories, ...dependencyDirectories])]
        .map(describePackage)
        .map((description) => [description.name, description]),
)
const packages = [...packagesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
)

writeFileSync(OUTPUT_PATH, `${JSON.stringify(packages, null, 4)}\n`)
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`)
