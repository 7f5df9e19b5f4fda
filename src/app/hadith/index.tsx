import { HadithPage } from '@/components/hadith/HadithPage';

export default function HadithIndexRoute() {
  return <HadithPage path={[]} />;
}
