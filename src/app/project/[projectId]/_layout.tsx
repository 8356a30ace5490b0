export { ProjectLayout as default } from '@/screens/layouts/ProjectLayout';

export const unstable_settings = { anchor: '(tabs)' };
