export { default } from '../../screens/sync/SyncScreen'
