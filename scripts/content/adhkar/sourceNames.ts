import { arabicDigits } from '@/lib/arabic/digits';

const BOOKS: Record<string, string> = {
  bukhari: 'البخاري',
  muslim: 'مسلم',
  abudawud: 'أبو داود',
  tirmidhi: 'الترمذي',
  nasai: 'النسائي',
  ibnmajah: 'ابن ماجه',
  adab: 'البخاري في الأدب المفرد',
  ahmad: 'أحمد',
  baghawi: 'البغوي في شرح السنة',
  bayhaqi: 'البيهقي',
  daraqutni: 'الدارقطني',
  darimi: 'الدارمي',
  hakim: 'الحاكم',
  ibnhibban: 'ابن حبان',
  ibnsunni: 'ابن السني',
  malik: 'مالك في الموطأ',
  mughni: 'المغني لابن قدامة',
  nawawi: 'الأذكار للنووي',
  tabarani: 'الطبراني',
  yawm: 'النسائي في عمل اليوم والليلة',
};

/** `muslim 597, ahmad` gives «مسلم ٥٩٧» and «أحمد». */
export function sourceNames(cell: string): string[] {
  return (cell ? cell.split(', ') : []).map((source) => {
    const [key = '', number] = source.split(' ');
    const book = BOOKS[key];
    if (!book) throw new Error(`Unknown adhkar source: ${source}`);
    return number ? `${book} ${arabicDigits(number)}` : book;
  });
}
