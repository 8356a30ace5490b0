export { LookAheadScreen as default } from '@/screens/LookAheadScreen';
