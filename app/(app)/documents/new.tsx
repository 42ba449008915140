export { NewDocumentScreen as default } from '@/features/documents/document-form-screens';
