export { default } from '../../../../screens/forms/NewFormScreen'
