export { DiagnosticsScreen as default } from '@/screens/DiagnosticsScreen';
