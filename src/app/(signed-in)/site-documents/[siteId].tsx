export { default } from '../../../screens/documents/SiteDocumentsScreen'
