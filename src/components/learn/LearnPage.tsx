import { AwaitScreen } from '@/components/ui/AwaitScreen';
import { NotFound } from '@/components/ui/NotFound';
import { counted } from '@/lib/arabic/plural';
import { choiceNamed, itemNumbered } from '@/lib/content/parameters';
import { SECTIONS, type Group, type Section } from '@/lib/learn/articles';
import { sectionGroups } from '@/lib/learn/library';
import { articleLink, groupLink, neighbourLinks, sectionLink } from '@/lib/learn/links';
import { common } from '@/strings/common';
import { learnStrings } from '@/strings/learn';
import { ArticleScreen } from './ArticleScreen';
import { ContentsScreen } from './ContentsScreen';

interface PageProps {
  section: Section;
  groups: Group[];
  /** A group's name, then an article's number. */
  path: string[];
}

function Page({ section, groups, path: [slug, number, ...extra] }: PageProps) {
  const strings = learnStrings.sections[section];
  // A section with one group, as the Names have, opens straight on it.
  const soleGroup = groups.length === 1 ? groups[0] : undefined;
  if (!slug && !soleGroup) {
    const entries = groups.map((group) => ({
      title: group.title,
      subtitle: group.subtitle ?? counted(group.articles.length, strings.article),
      link: groupLink(section, group),
    }));
    return <ContentsScreen heading={{ title: strings.title, blocks: [] }} parent="/learn" entries={entries} />;
  }

  const group = slug ? groups.find((known) => known.slug === slug) : soleGroup;
  if (!group) return <NotFound />;
  if (!number) {
    const entries = group.articles.map((article, at) => ({ ...article, link: articleLink(section, group, at + 1) }));
    const parent = soleGroup ? '/learn' : sectionLink(section);
    return <ContentsScreen heading={group} parent={parent} entries={entries} listFirst={group === soleGroup} />;
  }

  const article = itemNumbered(group.articles, number);
  if (!article || extra.length > 0) return <NotFound />;
  return (
    <ArticleScreen
      groupTitle={group.title}
      article={article}
      position={common.outOf(Number(number), group.articles.length)}
      parent={groupLink(section, group)}
      {...neighbourLinks(section, groups, group, Number(number))}
    />
  );
}

/** Whatever `section/group/article` names, to any depth. */
export function LearnPage({ path: [name, ...path] }: { path: string[] }) {
  const section = choiceNamed(SECTIONS, name);
  if (!section) return <NotFound />;
  return (
    <AwaitScreen title={learnStrings.sections[section].title} parent="/learn" resource={sectionGroups(section)}>
      {(groups) => <Page section={section} groups={groups} path={path} />}
    </AwaitScreen>
  );
}
