export { DependencyScreen as default } from '@/screens/DependencyScreen';
