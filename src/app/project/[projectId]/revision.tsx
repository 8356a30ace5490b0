export { RevisionScreen as default } from '@/screens/RevisionScreen';
