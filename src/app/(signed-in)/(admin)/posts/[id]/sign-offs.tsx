export { default } from '../../../../../screens/feed/SignOffScreen'
