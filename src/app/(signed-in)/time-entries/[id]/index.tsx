export { default } from '../../../../screens/timeEntries/EntryScreen'
