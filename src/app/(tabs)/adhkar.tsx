export { AdhkarScreen as default } from '@/components/adhkar/AdhkarScreen';
