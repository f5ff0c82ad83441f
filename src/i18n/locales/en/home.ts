export const home = {
    incident: 'Incident',
    dailyReport: 'Daily report',
    chooseAnotherJob: 'Choose another job',
    openToFinish: 'Open Shiftpin to finish.',
    status: {
        clockedOut: 'Clocked out',
        clockedIn: 'Clocked in',
        onBreak: 'On break',
        inside: 'On site',
        outside: 'Outside the site',
    },
    shift: {
        started: 'Your shift has started',
        startsIn: 'Next shift · starts in {{minutes}} min',
        today: 'Next shift · today',
        tomorrow: 'Next shift · tomorrow',
        onDate: 'Next shift · {{date}}',
        none: 'No shift scheduled',
        noneHint: 'You can still clock in to a job.',
        progress: 'Shift progress',
    },
    caption: {
        shift: 'Since {{start}} · ends {{end}}',
        job: 'Since {{start}}',
        break: 'Unpaid break since {{start}}',
    },
    timer: { work: 'Worked {{duration}}', break: 'On break for {{duration}}' },
    activity: {
        startBreak: 'Start break',
        endBreak: 'End break',
        switchTask: 'Switch task',
        breakStarted: 'Break started',
        breakEnded: 'Break ended',
        taskSwitched: 'Switched to {{task}}',
    },
    in: {
        button: 'Clock In',
        title: 'Clock in',
        takePhoto: 'Take your photo to clock in',
        outsideExplanation:
            'You are not clocked in yet. If you clock in here, your manager will be told where you were.',
        anyway: 'Clock in anyway',
        unsaved: 'You are not clocked in yet',
        confirmed: 'You are clocked in',
        saveFailed:
            'You are not clocked in. Check that your phone has free space, then take the photo again.',
    },
    out: {
        button: 'Clock Out',
        title: 'Clock out',
        takePhoto: 'Take your photo to clock out',
        outsideExplanation:
            'You are not clocked out yet. If you clock out here, your manager will be told where you were.',
        anyway: 'Clock out anyway',
        unsaved: 'You are not clocked out yet',
        confirmed: 'You are clocked out',
        saveFailed:
            'You are not clocked out. Check that your phone has free space, then take the photo again.',
    },
    target: {
        title: 'Choose your work',
        shifts: 'Your shifts',
        jobs: 'Jobs',
        taskTitle: 'Choose a task',
        noTask: 'No particular task',
        emptyTitle: 'No jobs found',
        emptyDescription:
            'You need a shift or a job to clock in. Ask your manager to add one.',
    },
    location: {
        searching: 'Finding your location…',
        missing: 'No location · your manager will review this',
        found: 'Location found · within {{accuracy}}',
        inside: 'At {{site}} · within {{accuracy}}',
        outside: 'Outside {{site}} · {{distance}} away',
    },
    camera: {
        waitingForLocation:
            'Photo taken. Waiting up to 20 seconds for your location…',
        saving: 'Saving…',
        failed: 'The camera did not start. Close other apps that use it.',
    },
    outside: {
        title: 'You are outside the site',
        distance: 'About {{distance}} from {{site}}',
        you: 'You',
        note: 'Add a note (optional)',
        checkAgain: 'Check my location again',
    },
    form: {
        explanation:
            'You are not clocked in yet. Once you answer these, your time counts from {{time}}.',
        submit: 'Finish clocking in',
        leaveMessage: 'If you leave now, your time will not be counted.',
        leave: 'Leave anyway',
        stay: 'Keep answering',
    },
    confirmation: {
        photo: 'Your photo',
        worked: 'You worked {{duration}}',
        saved: 'Saved on this phone · waiting to send',
        sent: 'Sent to your company',
        refused: 'This was not accepted. {{reason}}',
    },
    finishTime: {
        title: 'When did you finish?',
        prompt: 'When did you finish? You have been clocked in since {{start}}.',
        answer: 'Set time',
        explanation:
            'You clocked in at {{site}} on {{start}} and have not clocked out.',
        date: 'Finish date',
        time: 'Finish time',
        reason: 'Reason',
        reasonHint: 'Your manager sees this with your hours.',
        outOfRange: 'Choose a time between your clock-in and now.',
        submit: 'Continue',
        finishingNow: 'I am finishing now',
    },
    blocked: {
        cameraDenied: {
            title: 'Camera access is off',
            description:
                'Your company needs a photo each time you clock in or out. Allow camera access for Shiftpin in your phone’s settings.',
        },
        locationDenied: {
            title: 'Location access is off',
            description:
                'Your company needs your location each time you clock in or out. Allow location access for Shiftpin in your phone’s settings.',
        },
        approximate: {
            title: 'Precise location is off',
            description:
                'An approximate location cannot show that you are on site. Turn on precise location for Shiftpin in your phone’s settings.',
        },
        servicesOff: {
            title: 'Location is switched off',
            description:
                'Your company needs your location each time you clock in or out. Switch on location in your phone’s settings.',
        },
    },
}
