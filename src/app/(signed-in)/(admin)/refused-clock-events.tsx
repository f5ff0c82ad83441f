export { default } from '../../../screens/timeEntries/RefusedClockEventsScreen'
