export { ProjectListScreen as default } from '@/screens/ProjectListScreen';
