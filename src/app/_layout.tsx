export { AppLayout as default } from '@/screens/layouts/AppLayout';

export const unstable_settings = { anchor: 'index' };
