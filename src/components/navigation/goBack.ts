import { router } from 'expo-router'

/** A screen opened by a deep link may have no history, and then returns to Home. */
export function goBack(): void {
    if (router.canGoBack()) {
        router.back()
    } else {
        router.replace('/')
    }
}
