export { ReadingOptions as default } from '@/components/reader/ReadingOptions';
