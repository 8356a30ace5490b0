export { LevelingScreen as default } from '@/screens/LevelingScreen';
