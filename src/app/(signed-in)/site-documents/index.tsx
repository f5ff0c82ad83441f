export { default } from '../../../screens/documents/DocumentSiteListScreen'
