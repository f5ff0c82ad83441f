export { default } from '../../../screens/profile/ChangeEmailScreen'
