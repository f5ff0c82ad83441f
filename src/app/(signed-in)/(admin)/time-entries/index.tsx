export { default } from '../../../../screens/timeEntries/EntryListScreen'
