export { NewProjectScreen as default } from '@/screens/NewProjectScreen';
