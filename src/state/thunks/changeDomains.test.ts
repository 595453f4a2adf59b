import { launchWithData } from '../../../test/helpers/launchWithData';
import { createDomains } from '../../../test/helpers/records';
import { changeDomains } from './changeDomains';

let app;

beforeEach(async () => {
  app = await launchWithData();
});

const storeDomains = domains =>
  app.dispatch(
    changeDomains(() => ({ kind: 'changed', domains, details: null })),
  );

const createLongNotes = () => ({ notes: '語'.repeat(5000) });

test('keeps 1,000 domains with 5,000-character CJK notes across a relaunch', async () => {
  const domains = createDomains(1000, createLongNotes);

  await storeDomains(domains);

  expect((await app.relaunchStore()).domains).toEqual(domains);
});

test('stores exactly 20,000 domains', async () => {
  await storeDomains(createDomains(20_000));

  expect((await app.relaunchStore()).domains).toHaveLength(20_000);
});

test.each([
  ['domainCount', () => createDomains(20_001)],
  ['characterCount', () => createDomains(2400, createLongNotes)],
])(
  'refuses a change past the %s limit and writes nothing',
  async (reason, createPortfolio) => {
    expect(await storeDomains(createPortfolio())).toEqual({
      kind: 'refused',
      reason,
    });
    expect(app.countWrites('domains')).toBe(0);
    expect(app.getState().domains).toHaveLength(0);
  },
);
