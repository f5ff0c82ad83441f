export { default } from '../../../../../screens/feed/EditPostScreen'
