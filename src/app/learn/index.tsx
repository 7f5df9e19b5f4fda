export { LearnHub as default } from '@/components/learn/LearnHub';
