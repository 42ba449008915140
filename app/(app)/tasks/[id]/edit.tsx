export { EditTaskScreen as default } from '@/features/tasks/form/task-form-screens';
