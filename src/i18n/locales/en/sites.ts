export const sites = {
    title: 'Sites and jobs',
    add: 'Add site',
    edit: 'Edit site',
    saved: 'Site saved',
    summary_one: '{{count}} job · {{radius_m}} m radius',
    summary_other: '{{count}} jobs · {{radius_m}} m radius',
    empty: {
        title: 'No sites yet',
        description:
            'Add the places where people work, so that they can clock in there.',
    },
    name: 'Site name',
    noCentre: 'Choose the centre of the site',
    coordinates: 'Coordinates',
    coordinatesHelp: 'Tap the map, or type or paste coordinates.',
    invalidCoordinates:
        'Tap the map, or enter a latitude and longitude, like 51.5033, -0.0195.',
    useMyLocation: 'Use my location',
    locationBlocked: 'Turn on precise location to use where you are.',
    locationNotFound:
        'Your location was not found. Try again outdoors, or tap the map.',
    radius: 'Radius',
    decreaseRadius: 'Make the circle smaller',
    increaseRadius: 'Make the circle larger',
    managers: 'Managers',
    managersHelp:
        'They get this site’s alerts. With none chosen, every admin does.',
    allAdmins: 'All admins',
    form: 'Clock-in form',
    noForm: 'No form',
    documents: 'Documents',
    archivedNotice: 'This site is archived.',
    archiveMessage:
        'It can’t be picked for new shifts or jobs. Shifts already on the schedule and past hours stay.',
    jobs: {
        title: 'Jobs and tasks',
        add: 'Add job',
        edit: 'Edit job',
        name: 'Job name',
        empty: 'Add a job so that people can clock in here without a shift.',
        archiveMessage: 'It can’t be picked when clocking in. Past hours stay.',
    },
    tasks: {
        add: 'Add task',
        addTo: 'Add task to {{name}}',
        edit: 'Edit task',
        name: 'Task name',
    },
    archive: {
        status: 'Archived',
        action: 'Archive',
        restore: 'Restore',
        title: 'Archive {{name}}?',
        archived: '{{name}} archived',
        restored: '{{name}} restored',
    },
}
