export { default } from '../../../../screens/licences/LicenceListScreen'
