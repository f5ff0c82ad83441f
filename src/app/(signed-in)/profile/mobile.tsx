export { default } from '../../../screens/profile/ChangeMobileScreen'
