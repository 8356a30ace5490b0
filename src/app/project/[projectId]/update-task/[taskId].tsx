export { UpdateTaskScreen as default } from '@/screens/UpdateTaskScreen';
