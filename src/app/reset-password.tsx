export { default } from '../screens/profile/ResetPasswordScreen'
