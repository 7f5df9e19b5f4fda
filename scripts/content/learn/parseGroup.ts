import { basename } from 'node:path';
import type { Article, Block, Group } from '@/lib/learn/articles';
import { cellsOf, forEachLine, shownText, type TextFile } from './lines';
import { citeAyah, citeDhikr, citeSource, type CitedTexts } from './references';

function blockOf(marker: string, rest: string, texts: CitedTexts): Block {
  const [reference = '', key = ''] = cellsOf(rest);
  if (marker === '') return { kind: 'paragraph', text: shownText(rest) };
  if (marker === '-') return { kind: 'item', text: shownText(rest) };
  if (marker === '###') return { kind: 'heading', text: shownText(rest) };
  if (marker === '@ayah') return citeAyah(reference, key, texts);
  if (marker === '@dhikr') return { kind: 'dhikr', parts: citeDhikr(reference, key, texts) };
  return { kind: 'sources', sources: [citeSource(marker.slice(1), reference, key, texts)] };
}

/** Citations that follow each other share one block. */
function append({ blocks }: Article, block: Block) {
  const last = blocks.at(-1);
  if (last?.kind === 'sources' && block.kind === 'sources') last.sources.push(...block.sources);
  else blocks.push(block);
}

const hasBody = ({ blocks }: Article) => blocks.some(({ kind }) => kind === 'paragraph' || kind === 'item');

/** Reads one file in the format that content/README.md describes. */
export function parseGroup(file: TextFile, texts: CitedTexts): Group {
  const group: Group = { slug: basename(file.path, '.md').replace(/^\d+-/, ''), title: '', blocks: [], articles: [] };

  forEachLine(file, (line) => {
    const [, marker = '', rest = ''] = /^(?:(#{1,3}|-|@\w+)(?: +|$))?(.*)$/.exec(line) ?? [];
    const article = group.articles.at(-1) ?? group;
    if ((marker === '#') !== (group.title === '')) throw new Error('a file has one title, on its first line');
    if (marker === '#') group.title = shownText(rest);
    else if (marker === '##') group.articles.push({ title: shownText(rest), blocks: [] });
    else if (marker === '@subtitle') article.subtitle = shownText(rest);
    else append(article, blockOf(marker, rest, texts));
  });

  const empty = group.articles.length === 0 ? group : group.articles.find((article) => !hasBody(article));
  if (empty) throw new Error(`${file.path}: «${empty.title}» has an empty body`);
  return group;
}
