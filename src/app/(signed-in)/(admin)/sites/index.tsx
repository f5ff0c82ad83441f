export { default } from '../../../../screens/sites/SiteListScreen'
