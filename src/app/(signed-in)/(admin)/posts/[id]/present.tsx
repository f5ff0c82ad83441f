export { default } from '../../../../../screens/feed/PresentTalkScreen'
