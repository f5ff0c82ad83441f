export { default } from '../../../../screens/licences/EditLicenceScreen'
