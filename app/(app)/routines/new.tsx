export { NewRoutineScreen as default } from '@/features/routines/routine-form-screens';
