import { readContent } from '@/lib/content/files';
import { resourceFamily } from '@/lib/content/resource';
import { sectionFile, SECTIONS, type Group, type Section } from './articles';

export const sectionGroups = resourceFamily(
  (section: Section) => readContent<Group[]>(sectionFile(section)),
  SECTIONS.length,
);
