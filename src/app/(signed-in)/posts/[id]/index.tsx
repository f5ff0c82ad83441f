export { default } from '../../../../screens/feed/PostScreen'
