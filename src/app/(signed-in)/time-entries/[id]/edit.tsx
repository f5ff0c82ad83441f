export { default } from '../../../../screens/timeEntries/EditEntryScreen'
