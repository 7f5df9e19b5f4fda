import { arabicDigits } from '@/lib/arabic/digits';
import type { CompassStatus } from '@/lib/qibla/compassState';

/** «١٣٦٫١°» */
export const degreesText = (degrees: number, decimals = 0) =>
  `${arabicDigits((Number(degrees.toFixed(decimals)) % 360).toFixed(decimals)).replace('.', '٫')}°`;

export const qiblaText = {
  title: 'القبلة',
  /** Clockwise from north. */
  cardinals: ['شمال', 'شرق', 'جنوب', 'غرب'],
  status: {
    starting: 'جارٍ تشغيل البوصلة…',
    missing: 'الاتجاه من الشمال',
    uncalibrated: 'دقة البوصلة منخفضة',
    turnLeft: 'استدر إلى اليسار',
    turnRight: 'استدر إلى اليمين',
    aligned: 'أنت متجه إلى القبلة',
  } satisfies Record<CompassStatus, string>,
  bearingFrom: (place: string) => `اتجاه القبلة من ${place}`,
  heading: (degrees: number) => `اتجاهك الآن ${degreesText(degrees)}`,
  advice: {
    hold: 'أمسك الجهاز أفقيًا ورأسه أمامك، بعيدًا عن المعادن.',
    uncalibrated: 'لمعايرة البوصلة حرّك الجهاز في الهواء على شكل الرقم ثمانية (∞)، وابتعد عن المعادن والمغناطيس.',
    missing: 'لا تتوفر بوصلة في هذا الجهاز. استقبل الشمال الحقيقي، ثم استدر مع عقارب الساعة بمقدار هذه الزاوية.',
  },
  nearKaaba: {
    position: 'أنت قريب من الكعبة، فيتغير الاتجاه بتغير يسير في موقعك. استقبل المسجد الحرام.',
    city: 'الاتجاه محسوب من وسط المدينة، ويختلف في مكة وما حولها من حي إلى آخر. استخدم موقع جهازك.',
  },
};
