export { MemoriseSetup as default } from '@/components/quiz/MemoriseSetup';
