export { MergeScreen as default } from '@/screens/MergeScreen';
