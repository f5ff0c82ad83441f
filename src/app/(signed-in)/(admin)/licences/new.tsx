export { default } from '../../../../screens/licences/NewLicenceScreen'
