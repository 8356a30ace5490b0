export { AssignTasksScreen as default } from '@/screens/AssignTasksScreen';
