export { ProjectSettingsScreen as default } from '@/screens/ProjectSettingsScreen';
