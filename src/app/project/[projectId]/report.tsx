export { WeeklyReportScreen as default } from '@/screens/WeeklyReportScreen';
