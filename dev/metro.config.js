const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const SHARED_DIRECTORIES = [
    '../src',
    '../assets',
    '../node_modules',
    '../server/dev',
]

const config = getDefaultConfig(__dirname)
config.watchFolders = SHARED_DIRECTORIES.map((directory) =>
    path.resolve(__dirname, directory),
)

module.exports = config
