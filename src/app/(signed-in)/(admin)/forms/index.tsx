export { default } from '../../../../screens/forms/FormListScreen'
