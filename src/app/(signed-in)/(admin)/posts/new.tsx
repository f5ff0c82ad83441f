export { default } from '../../../../screens/feed/NewPostScreen'
