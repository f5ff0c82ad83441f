export { default } from '../../../../../screens/sites/EditSiteScreen'
