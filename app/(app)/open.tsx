export { AlertLinkScreen as default } from '@/features/alerts/alert-link-screen';
