export const profile = {
    title: 'Profile',
    photo: {
        title: 'Profile photo',
        help: 'Everyone in your company can see it.',
        add: 'Add photo',
        change: 'Change photo',
        choose: 'Choose a photo',
        remove: 'Remove photo',
        saved: 'Photo saved',
        removed: 'Photo removed',
    },
    password: {
        title: 'Change password',
        instructions:
            'You stay signed in here, and are signed out on any other phone.',
        current: 'Current password',
        new: 'New password',
        help: 'At least 8 characters, and not only numbers.',
        saved: 'Password saved',
    },
    email: {
        title: 'Change email',
        instructions:
            'We’ll send a code to the new address. Once you confirm it, you sign in with that address.',
        new: 'New email',
        codeSent: 'Check the email we sent to {{address}}.',
        saved: 'Email changed',
    },
    mobile: {
        title: 'Change mobile number',
        notSet: 'Not added yet',
        instructions: 'We’ll text a code to the new number.',
        new: 'New mobile number',
        codeSent: 'Enter the code we texted to {{address}}.',
        saved: 'Mobile number changed',
        unavailableTitle: 'Text messages aren’t set up',
        unavailableDescription:
            'No code can be sent to a new number. An admin can change your number under Employees.',
    },
    code: {
        label: '6-digit code',
        help: 'The code works for 10 minutes.',
        invalid: 'Enter the 6 digits from the message.',
        send: 'Send code',
        confirm: 'Confirm',
        resend: 'Send a new code',
        resent: 'New code requested. Use the latest one.',
    },
    reset: {
        instructions:
            'New here, or forgot your password? Enter the email your company has for you, and we’ll send a code.',
        codeSent: 'If {{email}} has an account, a code is on its way.',
        submit: 'Save and sign in',
    },
}
