import { getAsciiName } from '../../src/rules/domainName';
import { createStatusResult } from '../../src/rules/status';
import type { Domain } from '../../src/types/domain';
import type { StatusResult } from '../../src/types/status';
import type { FakeRequest, FakeResponse } from '../fakes/fakeNetwork';

const RESPONSES: [pattern: RegExp, response: FakeResponse][] = [
  [/oldlaunch|ferrylight|fjord/, { delayMs: 400 }],
  [/bcherwurm|saltmarsh|quartz/, { status: 200, delayMs: 2480 }],
  [/tidepool/, { status: 503, delayMs: 210 }],
  [
    /pocketatlas/,
    {
      status: 200,
      delayMs: 640,
      redirectUrl: 'https://marketplace.example/listing',
    },
  ],
  [/^https:.*orchardlane/, { delayMs: 150 }],
];

export const getSampleResponse = ({
  url,
}: Pick<FakeRequest, 'url'>): FakeResponse =>
  RESPONSES.find(([pattern]) => pattern.test(url))?.[1] ?? {
    status: 200,
    delayMs: 60 + ((url.length * 47) % 400),
  };

/** What a run would have stored two minutes ago. */
export const createSampleResults = (domains: Domain[]): StatusResult[] => {
  const checkedAt = new Date(Date.now() - 120_000).toISOString();
  return domains
    .filter(domain => domain.statusCheckEnabled)
    .map(({ id, name }) => {
      for (const scheme of ['https', 'http']) {
        const url = `${scheme}://${getAsciiName(name)}`;
        const {
          status,
          delayMs = 0,
          redirectUrl = null,
        } = getSampleResponse({ url });
        if (status !== undefined) {
          return createStatusResult(
            id,
            {
              httpCode: status,
              responseMs: delayMs,
              checkedUrl: url,
              redirectUrl,
            },
            checkedAt,
          );
        }
      }
      return createStatusResult(id, 'unreachable', checkedAt);
    });
};
