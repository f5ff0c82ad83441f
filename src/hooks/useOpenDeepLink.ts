import { useRouter } from 'expo-router'

const TAB_PATHS = ['/', '/schedule', '/timesheet', '/tasks', '/feed']

/** Returns a function that opens a path of the app, also from an effect of the first render. */
export function useOpenDeepLink(): (deepLink: string) => void {
    // The module-level `router` throws until the first render has finished; this one queues.
    const router = useRouter()

    return (deepLink) => {
        const [path = ''] = deepLink.split('?')
        // The router would hand anything but an app path to the browser.
        if (!/^\/(?!\/)/.test(path)) {
            return
        }
        if (TAB_PATHS.includes(path) && router.canDismiss()) {
            // Navigating to a tab from a pushed screen would stack a second set of tabs on it.
            router.dismissTo(deepLink)
        } else {
            router.navigate(deepLink)
        }
    }
}
