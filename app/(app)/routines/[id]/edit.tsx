export { EditRoutineScreen as default } from '@/features/routines/routine-form-screens';
