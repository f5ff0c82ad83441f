export { default } from '../../../../screens/dashboard/LandingScreen'
