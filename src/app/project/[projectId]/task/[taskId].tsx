export { TaskEditorScreen as default } from '@/screens/TaskEditorScreen';
