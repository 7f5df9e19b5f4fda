import { hadithLink } from '@/lib/hadith/links';
import { ayahLink } from '@/lib/quran/links';
import type { Group, Section, Source } from './articles';

export const sectionLink = (section: Section) => `/learn/${section}` as const;

export const groupLink = (section: Section, { slug }: Group) => `/learn/${section}/${slug}` as const;

/** Articles are numbered from 1. */
export const articleLink = (section: Section, { slug }: Group, article: number) =>
  `/learn/${section}/${slug}/${article}` as const;

/** Where the app shows a source, if it has it. */
export function sourceLink(source: Source) {
  switch (source.kind) {
    case 'ayah':
      return ayahLink(source.first);
    case 'hadith':
      return source.address && hadithLink(source.address);
    case 'section':
      return sectionLink(source.section);
    case 'book':
      return undefined;
  }
}

/** Reading runs on from one group's last article into the next group's introduction. */
export function neighbourLinks(section: Section, groups: Group[], group: Group, article: number) {
  const nextGroup = groups[groups.indexOf(group) + 1];
  return {
    previous: article > 1 ? articleLink(section, group, article - 1) : undefined,
    next:
      article < group.articles.length
        ? articleLink(section, group, article + 1)
        : nextGroup && groupLink(section, nextGroup),
  };
}
