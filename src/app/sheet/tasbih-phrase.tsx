export { PhraseSheet as default } from '@/components/tasbih/PhraseSheet';
