export { UnsavedChangesScreen as default } from '@/screens/UnsavedChangesScreen';
