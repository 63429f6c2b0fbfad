import fc from 'fast-check';

import { flagAssociationItems } from '../flagAssociationItems';
import { getFlagCategory } from '../getFlagCategory';
import { computeLatencyStatistics } from '../latencyStatistics';

function buildItems(latencies: number[]) {
  return latencies.map((latencyMs, index) => ({
    index,
    stimulus: 'head',
    response: 'foot',
    latencyMs,
  }));
}

function listFlagReasons(items: Parameters<typeof flagAssociationItems>[0]) {
  return flagAssociationItems(items).map(({ flagReason }) => flagReason);
}

describe('the times that Jung printed for his "normal type"', () => {
  const items = buildItems([
    1800, 2200, 2800, 1200, 2200, 1200, 1400, 1800, 1800, 2000, 1800, 2000, 1400, 1200, 1800, 1600,
    1600, 1200, 1400, 1000, 2000, 1800, 2000, 1800, 2000, 1200, 1600, 2000, 1800, 1200, 1800,
  ]);
  const statistics = computeLatencyStatistics(items);
  const slowItems = flagAssociationItems(items).filter(({ flagReason }) => flagReason === 'slow');

  it('have a mean of 1697, a sample SD of 393 and a median of 1800', () => {
    expect(statistics).toMatchObject({
      meanMs: expect.closeTo(1697, 0),
      standardDeviationMs: expect.closeTo(393, 0),
      medianMs: 1800,
    });
  });

  it('are slow at indexes 1, 2 and 4', () => {
    expect(slowItems.map(({ index }) => index)).toEqual([1, 2, 4]);
  });

  it('have a marked pause only at index 2', () => {
    expect(slowItems.map((item) => getFlagCategory(item, statistics))).toEqual([
      'slightPause',
      'markedPause',
      'slightPause',
    ]);
  });
});

it.each([
  ['water', '', 'empty'],
  ['water', ' \t', 'empty'],
  ['water', ' WATER?', 'repeat'],
  ['to sing', 'sing', 'repeat'],
  ['water', 'To water', 'repeat'],
  ['to take care', 'take-care', 'repeat'],
  ['frío', '¡Frio!', 'repeat'],
  ['weiß', 'WEISS', 'repeat'],
  ['вода', 'Вода.', 'repeat'],
  ['куќа', 'кука', null],
  ['water', 'waterfall', null],
  ['to sing', 'to', null],
  ['ad', 'toad', null],
  ['water', '🌊', null],
])('gives %j answered with %j the reason %s', (stimulus, response, flagReason) => {
  const item = { stimulus, response, latencyMs: 1000 };

  expect(flagAssociationItems([item])).toEqual([
    { ...item, flagged: flagReason !== null, flagReason },
  ]);
});

it.each([
  ['empty', ''],
  ['repeat', 'head'],
])('prefers %s to slow', (expectedReason, response) => {
  const items = [
    { stimulus: 'head', response, latencyMs: 9000 },
    ...buildItems([1000, 1000, 1000]),
  ];

  expect(listFlagReasons(items)).toEqual([expectedReason, null, null, null]);
});

it('leaves empty responses out of the threshold', () => {
  const items = [
    ...buildItems([1000, 1000, 1000, 3000]),
    { stimulus: 'head', response: '', latencyMs: 60_000 },
  ];

  expect(listFlagReasons(items)).toEqual([null, null, null, 'slow', 'empty']);
});

it('does not flag a latency that equals the threshold', () => {
  expect(listFlagReasons(buildItems([1000, 2000, 3000]))).toEqual([null, null, null]);
});

it('calls a pause of exactly 1.5 times the median slight', () => {
  const statistics = computeLatencyStatistics(buildItems([1900, 1900, 2100, 3000]));

  expect(getFlagCategory({ flagReason: 'slow', latencyMs: 3000 }, statistics)).toBe('slightPause');
});

it('flags nothing when all latencies are equal', () => {
  fc.assert(
    fc.property(fc.nat(600_000), fc.nat(20), (latencyMs, itemCount) => {
      expect(listFlagReasons(buildItems(Array(itemCount).fill(latencyMs)))).not.toContain('slow');
    }),
  );
});

it('always flags a 10 s delay among 19 ordinary latencies', () => {
  const ordinaryLatencies = fc.array(fc.integer({ min: 500, max: 5000 }), {
    minLength: 19,
    maxLength: 19,
  });
  fc.assert(
    fc.property(ordinaryLatencies, (latencies) => {
      expect(listFlagReasons(buildItems([10_000, ...latencies]))[0]).toBe('slow');
    }),
  );
});
