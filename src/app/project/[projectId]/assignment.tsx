export { AssignmentScreen as default } from '@/screens/AssignmentScreen';
