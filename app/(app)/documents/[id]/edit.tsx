export { EditDocumentScreen as default } from '@/features/documents/document-form-screens';
