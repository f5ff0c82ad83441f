import type { Unsubscribe } from './types'

export interface QuickAction {
    readonly id: string
    readonly title: string
    readonly deep_link: string
}

export interface QuickActionsAdapter {
    readonly setActions: (actions: readonly QuickAction[]) => Promise<void>
    /** Also reports, once, the action that launched the app. */
    readonly addListener: (listener: (deepLink: string) => void) => Unsubscribe
}
