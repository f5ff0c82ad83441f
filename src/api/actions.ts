import { createAction } from '@reduxjs/toolkit'

/** The payload is the rejected token, so that a late response cannot end a newer session. */
export const tokenRejected = createAction<string>('api/tokenRejected')

export const connectivityChanged = createAction<{ isOnline: boolean }>(
    'api/connectivityChanged',
)
