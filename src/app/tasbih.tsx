export { TasbihScreen as default } from '@/components/tasbih/TasbihScreen';
