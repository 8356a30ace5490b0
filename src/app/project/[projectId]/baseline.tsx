export { BaselineScreen as default } from '@/screens/BaselineScreen';
