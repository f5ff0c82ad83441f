export const employees = {
    title: 'Employees',
    teamTitle: 'Team',
    search: 'Search people',
    add: 'Add employee',
    edit: 'Edit employee',
    saved: '{{name}} saved',
    empty: {
        title: 'Nobody found',
        description: 'Check the spelling, or clear the search and filters.',
    },
    groups: {
        admins: 'Admins',
        subcontractors: 'Subcontractors',
        deactivated: 'Deactivated',
    },
    roles: {
        employee: 'Employee',
        admin: 'Admin',
    },
    roleHelp: {
        employee: 'Clocks in, and sees their own shifts, hours and tasks.',
        admin: 'Sees and manages everything in the company.',
    },
    fields: {
        name: 'Name',
        email: 'Email',
        mobile: 'Mobile',
        role: 'Role',
        employee_number: 'Employee number',
        is_subcontractor: 'Subcontractor',
        subcontractor_company: 'Subcontractor company',
    },
    subcontractorHelp:
        'Their daily reports go into the site’s combined report.',
    password: {
        initial: 'First password (optional)',
        invitationHelp:
            'Leave it empty and we’ll email them how to set their own.',
        noEmailHelp:
            'Your server can’t send email, so they need a password from you to sign in.',
        new: 'New password (optional)',
        newHelp: 'Setting one signs them out until they enter it.',
    },
    call: 'Call {{mobile}}',
    sendText: 'Send a text',
    noContactApp: 'This phone has no app for that.',
    deactivation: {
        open: 'Deactivate',
        title: 'Deactivate {{name}}?',
        message: 'They lose access at once. Their hours and history are kept.',
        clockedIn: 'Still clocked in at {{site}}',
        clockedInHelp:
            'Since {{time}}. You will need to close this time entry.',
        shiftCount_one: '{{count}} future shift will be cancelled',
        shiftCount_other: '{{count}} future shifts will be cancelled',
        noShifts: 'No future shifts',
        lastSynced: 'Phone last synced {{time}}',
        lastSyncedHelp: 'Anything saved on it since then can’t be sent.',
        neverSynced: 'Has not used the app yet',
        confirm: 'Deactivate now',
        deactivated: '{{name}} deactivated',
        notice: 'Deactivated. This person can’t sign in.',
        reactivate: 'Reactivate',
        reactivated: '{{name}} reactivated',
    },
    import: {
        open: 'Import from a spreadsheet',
        title: 'Import employees',
        instructions:
            'Put one person on each row, under these headings, and save the sheet as “CSV UTF-8”. You check the result before anything changes.',
        columns: 'Headings, in any order',
        template: 'Template',
        columnHelp: {
            name: 'Required. First name and Last name work too.',
            email: 'Required. Someone already added with this email is updated.',
            mobile: 'For reminders by text',
            employee_number: 'For payroll exports',
            role: 'Employee or Admin',
            subcontractor_company: 'Only for subcontractors',
        },
        choose: 'Choose a CSV file',
        chooseAgain: 'Choose another file',
        tooLarge:
            'This file is over {{limit}} MB. Split it into smaller files.',
        toAdd: 'To add',
        toUpdate: 'To update',
        unchanged: 'No change',
        toFix: 'To fix',
        row: 'Row {{row_number}}',
        changes: 'Changes: {{fields}}',
        staysDeactivated: 'Stays deactivated',
        invalidRows_one:
            'Fix {{count}} row in the file, then choose it again. Nothing has been imported.',
        invalidRows_other:
            'Fix {{count}} rows in the file, then choose it again. Nothing has been imported.',
        ignoredColumns: 'These columns are not imported: {{columns}}',
        invitations:
            'New people get an email that tells them how to set a password.',
        noInvitations:
            'Your server can’t send email, so you will need to give each new person a password.',
        confirm_one: 'Import {{count}} person',
        confirm_other: 'Import {{count}} people',
        done: '{{created_count}} added, {{updated_count}} updated',
    },
}
