export const SUBJECTS = ['quran', 'seerah', 'prophets', 'hadith', 'fiqh', 'history'] as const;
export const LEVELS = ['easy', 'medium', 'hard'] as const;

export type Subject = (typeof SUBJECTS)[number];
export type Level = (typeof LEVELS)[number];
