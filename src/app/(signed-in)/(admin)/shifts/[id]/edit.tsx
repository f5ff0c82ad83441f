export { default } from '../../../../../screens/schedule/form/EditShiftScreen'
