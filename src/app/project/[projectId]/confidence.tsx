export { ConfidenceScreen as default } from '@/screens/ConfidenceScreen';
