export { RoutineDetailScreen as default } from '@/features/routines/routine-detail-screen';
