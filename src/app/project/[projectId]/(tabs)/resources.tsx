export { ResourcesScreen as default } from '@/screens/ResourcesScreen';
