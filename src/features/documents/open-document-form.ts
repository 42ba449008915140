import { router } from 'expo-router';

export function openDocumentForm(projectId?: string): void {
  router.push({ pathname: '/documents/new', params: projectId ? { projectId } : {} });
}
