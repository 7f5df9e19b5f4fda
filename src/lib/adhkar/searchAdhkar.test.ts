import { chaptersOf } from './chapters';
import { occasions } from './occasions';
import { searchAdhkar } from './searchAdhkar';

const search = async (typed) => searchAdhkar(chaptersOf(await occasions.load()), typed);

test.each([
  ['الاستخاره', 27],
  ['دعاء السفر', 96],
  ['ذهب الظمأ', 68],
  ['ذَهَبَ الظَّمَأُ', 68],
  ['صيبا نافعا', 64],
  ['اعوذ بك من الخبث', 7],
  ['لا تأخذه سنة ولا نوم', 1],
])('«%s» finds chapter %i first', async (typed, number) => {
  expect((await search(typed))[0].chapter.number).toBe(number);
});

test('a hit in a text names its dhikr', async () => {
  expect((await search('باسمك اللهم اموت واحيا'))[0]).toMatchObject({ chapter: { number: 28 }, place: 6 });
});

test('a query needs two letters, and gives at most 200 hits', async () => {
  expect(await search(' مَ ')).toBeUndefined();
  expect(await search('xyz')).toEqual([]);
  expect(await search('له')).toHaveLength(200);
});
