import { startDocumentCacheCleanup } from '../documentCache'
import { startUnusedFileCleanup } from '../unusedFiles'
import type { SessionService } from './sessionService'

export const documentServices: readonly SessionService[] = [
    startDocumentCacheCleanup,
    startUnusedFileCleanup,
]
