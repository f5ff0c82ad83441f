export const signIn = {
    appName: 'Shiftpin',
    tagline: 'Clock in on site, with or without signal.',
    email: 'Email',
    password: 'Password',
    submit: 'Sign in',
    resetPassword: 'Set or reset password',
    unknownAccount:
        'Email or password not recognised. Ask your administrator for an account.',
    sessionExpired: 'You were signed out. Sign in again to carry on.',
    unsentItems_one:
        '{{count}} item is still saved on this phone. Sign in to send it, or share it with your manager.',
    unsentItems_other:
        '{{count}} items are still saved on this phone. Sign in to send them, or share them with your manager.',
    startupError: {
        title: 'Shiftpin could not start',
        description:
            'It could not read what is saved on this phone. Nothing was deleted. Unlock the phone and try again.',
    },
    signOut: {
        action: 'Sign out',
        title: 'Sign out?',
        message: 'You will need signal and your password to sign in again.',
        clockedIn:
            'You are still clocked in. Signing out does not clock you out.',
        unsentItems_one:
            '{{count}} item has not been sent. It stays on this phone until you sign in here again.',
        unsentItems_other:
            '{{count}} items have not been sent. They stay on this phone until you sign in here again.',
    },
}
