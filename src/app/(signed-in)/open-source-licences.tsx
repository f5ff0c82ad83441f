export { default } from '../../screens/settings/OpenSourceLicencesScreen'
