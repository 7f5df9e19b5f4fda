export { GoToSheet as default } from '@/components/quranIndex/GoToSheet';
