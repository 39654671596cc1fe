export { LearningScreen as default } from '@/features/learning/screens/LearningScreen';
