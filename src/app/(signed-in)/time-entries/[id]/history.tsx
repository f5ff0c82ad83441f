export { default } from '../../../../screens/timeEntries/EntryHistoryScreen'
