export const privacy = {
    summary:
        'Your records are kept on a server run for {{company}}. Shiftpin has no advertising or analytics.',
    audiences: {
        managers: 'Seen by you and your company’s admins',
        company: 'Seen by everyone in your company',
    },
    location: {
        title: 'Your location',
        body: 'Recorded when you clock in or out, and every 5 minutes in between, even when the app is closed. It is not recorded during a break or while you are clocked out. Each record notes its accuracy, and whether the phone says it was simulated.',
    },
    photos: {
        title: 'Your photo',
        body: 'Taken when you press the shutter to clock in or out. There is no face recognition. From your photo library, Shiftpin gets only the photos you choose.',
    },
    records: {
        title: 'Your work records',
        body: 'Your shifts, hours, breaks, form answers, ticked tasks, leave, incidents, daily reports and signatures, with the time on your phone. Every change to your hours keeps who made it, why, and the old times. Admins can share timesheets, reports and sign-off sheets outside the app.',
    },
    contact: {
        title: 'Your contact details',
        body: 'Your email address, mobile number and licence scans. Your address and number are used for signing in, codes and reminders.',
    },
    profile: {
        title: 'Your profile',
        body: 'Your name, profile photo and role, and the title, number and expiry date of each licence.',
    },
    phone: {
        title: 'On this phone',
        body: 'Your shifts, tasks and recent hours are saved here so the app works with no signal. Signing out removes them. Anything still waiting to send stays until you sign in again, and other users of the app cannot see it.',
    },
    services: {
        title: 'Other companies',
        body: 'When you open a map, Google Maps receives the area shown. Emails and text messages pass through the providers your company has chosen.',
    },
    requests: {
        title: 'Questions and requests',
        body: 'Shiftpin does not delete work records by itself. Ask your administrator how long they are kept, or for a copy or a correction.',
    },
}
