export { RecoverTimeScreen as default } from '@/screens/RecoverTimeScreen';
