export { LogEntryScreen as default } from '@/screens/LogEntryScreen';
