import { arabicDigits } from '@/lib/arabic/digits';
import type { Reciter } from '@/lib/audio/catalogueSchema';
import { common } from './common';

const STYLES = { murattal: 'مرتّل', mujawwad: 'مجوّد', muallim: 'المصحف المعلّم' };

const RIWAYAT = {
  hafs: 'حفص عن عاصم',
  warsh: 'ورش عن نافع',
  qalun: 'قالون عن نافع',
  duri: 'الدوري عن أبي عمرو',
  shuba: 'شعبة عن عاصم',
  susi: 'السوسي عن أبي عمرو',
  khalaf: 'خلف عن حمزة',
};

const recording = ({ style, riwaya }: Reciter) => common.facts(STYLES[style], RIWAYAT[riwaya]);
const reciter = (entry: Reciter) => `${entry.name} (${recording(entry)})`;

export const listen = {
  sectionsLabel: 'أقسام الاستماع',
  sections: { reciters: 'القرّاء', stations: 'الإذاعة والبث', favourites: 'المفضلة' },
  search: { reciters: 'ابحث عن قارئ أو رواية', stations: 'ابحث عن إذاعة أو قناة', surahs: 'ابحث عن سورة' },
  noMatch: { title: 'لا توجد نتائج', hint: 'جرّب جزءًا من الاسم.' },
  offline: 'يحتاج الاستماع إلى اتصال بالإنترنت.',
  needsConnection: 'يحتاج إلى اتصال',

  recording,
  reciter,
  byAyah: 'آية بآية',
  preferred: 'قارئك المفضّل',
  prefer: 'اجعله قارئي المفضّل',
  standIn: (entry: Reciter) => `لا يتوفر هذا التسجيل آية بآية، فالتلاوة بصوت ${reciter(entry)}.`,
  surah: (name: string) => `سورة ${name}`,
  ayah: (number: number) => `الآية ${arabicDigits(number)}`,
  basmala: 'البسملة',
  topics: {
    live: 'بث مرئي مباشر',
    quran: 'إذاعة قرآن',
    tafsir: 'إذاعة تفسير',
    adhkar: 'إذاعة أذكار',
    lessons: 'إذاعة دروس',
  },

  favourites: {
    add: (name: string) => `أضف ${name} إلى المفضلة`,
    remove: (name: string) => `أزل ${name} من المفضلة`,
    groups: { reciter: 'القرّاء', surah: 'السور', station: 'الإذاعات والقنوات' },
    surahsNote: (reciter: string) => `تُتلى بصوت قارئك المفضّل: ${reciter}.`,
    empty: { title: 'لا شيء في المفضلة بعد', hint: 'اضغط النجمة بجانب قارئ أو سورة أو إذاعة.' },
  },

  player: {
    title: 'المشغّل',
    open: (playing: string) => `افتح المشغّل: ${playing}`,
    play: 'تشغيل',
    pause: 'إيقاف مؤقت',
    stop: 'إنهاء الاستماع',
    onAir: 'بث مباشر',
    position: 'موضع التلاوة',
    noConnection: 'لا يوجد اتصال',
    noConnectionHint: 'تحقق من الإنترنت ثم أعد المحاولة.',
    repeat: 'التكرار',
    repeats: { off: 'بلا تكرار', ayah: 'الآية', surah: 'السورة' },
    wholeSurahNote: 'هذه السورة مسجّلة في مقطع واحد. لتكرار آية منها استمع إليها آية بآية.',
    playByAyah: 'استمع آية بآية',
    openReader: 'افتح في المصحف',
    idle: { title: 'لا شيء قيد التشغيل', hint: 'اختر قارئًا أو إذاعة.' },
    browse: 'إلى الاستماع',
  },
};
