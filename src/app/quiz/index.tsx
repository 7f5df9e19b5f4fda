export { QuizSetup as default } from '@/components/quiz/QuizSetup';
