export { default } from '../../../screens/timeEntries/NewEntryScreen'
