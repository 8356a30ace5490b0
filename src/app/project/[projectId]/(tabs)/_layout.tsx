export { ProjectTabsLayout as default } from '@/screens/layouts/ProjectTabsLayout';
