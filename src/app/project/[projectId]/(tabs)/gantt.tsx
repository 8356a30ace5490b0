export { GanttScreen as default } from '@/screens/GanttScreen';
