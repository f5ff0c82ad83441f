export { default } from '../screens/signIn/SignInScreen'
