export { AppLayout as default } from '@/screens/layouts/AppLayout';
export { RecoveryScreen as ErrorBoundary } from '@/screens/RecoveryScreen';

export const unstable_settings = { anchor: 'index' };
