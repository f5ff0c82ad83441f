import { alerts } from './alerts'
import { common } from './common'
import { company } from './company'
import { dashboard } from './dashboard'
import { documents } from './documents'
import { employees } from './employees'
import { feed } from './feed'
import { forms } from './forms'
import { home } from './home'
import { incidents } from './incidents'
import { leave } from './leave'
import { licences } from './licences'
import { navigation } from './navigation'
import { privacy } from './privacy'
import { profile } from './profile'
import { reminders } from './reminders'
import { reports } from './reports'
import { schedule } from './schedule'
import { settings } from './settings'
import { signIn } from './signIn'
import { sites } from './sites'
import { sync } from './sync'
import { taskAssignments } from './taskAssignments'
import { tasks } from './tasks'
import { timeEntries } from './timeEntries'
import { timesheet } from './timesheet'
import { tracking } from './tracking'

export const en = {
    alerts,
    common,
    company,
    dashboard,
    documents,
    employees,
    feed,
    forms,
    home,
    incidents,
    leave,
    licences,
    navigation,
    privacy,
    profile,
    reminders,
    reports,
    schedule,
    settings,
    signIn,
    sites,
    sync,
    taskAssignments,
    tasks,
    timeEntries,
    timesheet,
    tracking,
}

export type Translations = typeof en
