import fc from 'fast-check';
import { fakeOutput, fakeSource, reciter, station } from '@test/fakes/streams';
import { createPlayer } from './createPlayer';

const surah = (number) => ({ kind: 'surah', reciter, surah: number });
const ayah = (id) => ({ kind: 'ayah', reciter, ayah: id });
const radio = { kind: 'station', station };
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function playing(track, answers) {
  const output = fakeOutput();
  const player = createPlayer(output, fakeSource(answers));
  player.play(track);
  await pass();
  return {
    output,
    player,
    status: () => player.state.getState().status,
    urls: () => output.opened.map(({ url }) => url),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a stall', () => {
  test('stops the stream fifteen seconds after its last progress, and retry starts there', async () => {
    const { output, player, status } = await playing(surah(18));
    await pass(10_000);
    output.report('changed', { position: 42, duration: 600 });
    await pass(14_900);
    expect(status()).toBe('buffering');
    await pass(100);
    expect([status(), output.closed]).toEqual(['failed', true]);

    player.resume();
    await pass();
    expect(output.opened[1]).toMatchObject({ url: 'surah/r/018', startAt: 42 });
    expect(status()).toBe('playing');
  });

  test('is reported as soon as timers run again', async () => {
    const { status } = await playing(surah(18));
    jest.setSystemTime(Date.now() + 120_000);
    await pass(100);
    expect(status()).toBe('failed');
  });

  test('is not reported if the audio moved on while timers were stopped', async () => {
    const { output, status } = await playing(surah(18));
    jest.setSystemTime(Date.now() + 120_000);
    output.reading.position = 120;
    await pass(100);
    expect(status()).toBe('playing');
  });

  test('includes waiting for the address', async () => {
    const { status } = await playing(surah(18), { 'surah/r/018': () => new Promise(() => undefined) });
    await pass(15_000);
    expect(status()).toBe('failed');
  });

  test('is not a pause from the lock screen, however long', async () => {
    const { output, status } = await playing(surah(18));
    output.report('changed', { position: 3, paused: true });
    await pass(60_000);
    expect([status(), jest.getTimerCount()]).toEqual(['paused', 0]);
    output.report('changed', { paused: false });
    await pass(500);
    expect(status()).toBe('playing');
  });

  test('is counted anew after a seek back', async () => {
    const { output, player, status } = await playing(surah(18));
    output.report('changed', { position: 300, duration: 600 });
    await pass(14_000);
    player.seek(10);
    await pass(14_000);
    expect(status()).toBe('buffering');
  });
});

test('an address that cannot be resolved is a failure', async () => {
  const { status } = await playing(surah(18), { 'surah/r/018': () => Promise.reject(new Error('no')) });
  expect(status()).toBe('failed');
});

test('a seek after a failure moves the place of the retry', async () => {
  const { output, player } = await playing(surah(18));
  output.report('changed', { position: 5, duration: 600 });
  output.report('failed');
  player.seek(9999);
  player.resume();
  await pass();
  expect(output.opened[1].startAt).toBe(600);
});

describe('a station', () => {
  test('tries each mirror once before it fails', async () => {
    const { output, status, urls } = await playing(radio);
    output.report('failed');
    await pass();
    output.report('failed');
    expect([status(), urls()]).toEqual(['failed', ['station/s/0', 'station/s/1']]);
  });

  test('that hung is retried on its next mirror', async () => {
    const { player, urls } = await playing(radio);
    await pass(15_000);
    player.resume();
    await pass();
    expect(urls()).toEqual(['station/s/0', 'station/s/1']);
  });

  test('that fails while paused does not start by itself', async () => {
    const { output, player, urls } = await playing(radio);
    player.pause();
    output.report('failed');
    await pass();
    expect(urls()).toHaveLength(1);
  });

  test('rejoins the broadcast after a pause', async () => {
    const { output, player } = await playing(radio);
    output.report('changed', { position: 90 });
    player.pause();
    player.resume();
    await pass();
    expect(output.opened[1]).toMatchObject({ live: true, startAt: 0 });
  });
});

describe('fetching ahead', () => {
  test('takes the next ayah once this one is heard, and follows the repeat mode', async () => {
    const { output, player } = await playing(ayah(6));
    expect(output.prefetched).toEqual([]);
    output.report('changed', { position: 0.1 });
    player.setRepeat('ayah');
    await pass();
    expect(output.prefetched).toEqual(['ayah/r/001001', 'ayah/r/001007']);
  });

  test('leaves whole surahs alone', async () => {
    const { output } = await playing(surah(1));
    output.report('changed', { position: 0.1 });
    await pass();
    expect(output.prefetched).toEqual([]);
  });
});

describe('a late answer', () => {
  test('never takes over, in whatever order addresses arrive', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(500), { minLength: 2, maxLength: 6 }), async (delays) => {
        const idOf = (at) => `surah/r/00${at + 1}`;
        const slowly = (at) => () => new Promise((resolve) => setTimeout(resolve, delays[at] + 1, idOf(at)));
        const { player, urls } = await playing(
          surah(1),
          Object.fromEntries(delays.map((_, at) => [idOf(at), slowly(at)])),
        );
        for (let number = 2; number <= delays.length; number++) player.play(surah(number));
        await pass(600);
        player.stop();
        expect(urls()).toEqual([idOf(delays.length - 1)]);
      }),
      { numRuns: 30 },
    );
  });

  test.each(['ended', 'failed'])('that an earlier file has %s is ignored', async (event) => {
    const { output, player, status, urls } = await playing(surah(1));
    player.play(surah(50));
    await pass();
    output.opened[0].notify(event);
    await pass();
    expect([status(), urls()]).toEqual(['playing', ['surah/r/001', 'surah/r/050']]);
  });

  test.each(['stop', 'pause'])('does not play after %s', async (action) => {
    const slow = () => new Promise((resolve) => setTimeout(resolve, 50, 'late'));
    const { player, urls } = await playing(surah(1), { 'surah/r/001': slow });
    player[action]();
    await pass(100);
    expect(urls()).toEqual([]);
  });

  test('from a look-up gives way to a later choice', async () => {
    const { player, urls } = await playing(surah(1));
    const started = player.playWhenFound(Promise.resolve(ayah(100)));
    player.play(radio);
    await pass();
    expect([await started, urls()]).toEqual([false, ['surah/r/001', 'station/s/0']]);
  });
});
