export { ResourceEditorScreen as default } from '@/screens/ResourceEditorScreen';
