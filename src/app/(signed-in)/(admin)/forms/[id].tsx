export { default } from '../../../../screens/forms/EditFormScreen'
