export { TargetSheet as default } from '@/components/tasbih/TargetSheet';
