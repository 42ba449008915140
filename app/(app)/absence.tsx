export { AbsenceScreen as default } from '@/features/absence/absence-screen';
