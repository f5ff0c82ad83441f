import { startDocumentCacheCleanup } from '../documentCache'
import type { SessionService } from './sessionService'

export const documentServices: readonly SessionService[] = [
    startDocumentCacheCleanup,
]
