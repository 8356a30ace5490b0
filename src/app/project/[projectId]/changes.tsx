export { ChangesScreen as default } from '@/screens/ChangesScreen';
