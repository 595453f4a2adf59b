import range from 'lodash/range';
import { listStatusResults } from '../../src/state/slices/statusSlice';
import smallFixture from '../fixtures/stored-v1-small.json';
import splitFixture from '../fixtures/stored-v1-split.json';
import { launchStore } from '../helpers/launchStore';
import { createTestServices, installFakeClock } from '../helpers/testServices';

// The fixtures hold raw storage values as version 1.0 wrote them. Every later
// release must open them, so add a fixture for a new format and never edit these.

installFakeClock();

let services;

beforeEach(() => {
  services = createTestServices();
});

const openFixture = async fixture => {
  await services.storage.setMany(fixture);
  return (await launchStore(services)).getState();
};

describe('the small fixture', () => {
  const [complete, switchedOff, withoutSwitches] = JSON.parse(
    smallFixture.domains,
  );

  test('opens with every field of every domain', async () => {
    expect((await openFixture(smallFixture)).domains).toMatchObject([
      complete,
      switchedOff,
      withoutSwitches,
    ]);
  });

  test('turns on both switches of a record that lacks them', async () => {
    const { domains } = await openFixture(smallFixture);

    expect(withoutSwitches).not.toHaveProperty('willRenew');
    expect(domains[2]).toMatchObject({
      willRenew: true,
      statusCheckEnabled: true,
    });
  });

  test('opens with its settings', async () => {
    expect((await openFixture(smallFixture)).settings).toMatchObject(
      JSON.parse(smallFixture.settings),
    );
  });

  test('opens with its status results', async () => {
    const { status } = await openFixture(smallFixture);

    expect(listStatusResults(status)).toMatchObject(
      JSON.parse(smallFixture.status),
    );
  });

  test('uses its reminder records to keep an overdue alarm', async () => {
    const [{ notificationId: id, fireAt }] = JSON.parse(smallFixture.reminders);
    services.notifier.pending.set(id, { id, fireAt: new Date(fireAt) });
    // 13 hours later, the reminder time has passed in every time zone.
    jest.setSystemTime(Date.parse(fireAt) + 13 * 3_600_000);

    await openFixture(smallFixture);

    expect(services.notifier.pending.has(id)).toBe(true);
  });
});

test('the split fixture opens with every record and its full notes', async () => {
  const { domains } = await openFixture(splitFixture);

  expect(splitFixture.domains).toMatch(/^chunks:2:/);
  expect(domains).toMatchObject(
    range(32).map(index => ({
      name: `site${index}.example`,
      notes: `${index} 語😀`.padEnd(5000, '.'),
    })),
  );
});
