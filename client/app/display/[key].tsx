export { DisplayScreen as default } from '@/features/queue/screens/DisplayScreen';
