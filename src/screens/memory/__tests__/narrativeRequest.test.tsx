import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { ApiError } from '@/services/ApiError';
import { getNarrativeProposal } from '@/storage/narrativeProposalRepository';
import { buildMemoryItem } from '@dev/factories';
import { getProviderRequests, getTestApiUrl } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import { PAYWALL_TITLE } from '@tests/support/dialogue';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { pressButton, pressControl } from '@tests/support/interactions';
import {
  acceptProposal,
  PROPOSAL_TITLE,
  renderReflection,
  requestProposal,
  waitForTextRemoval,
} from '@tests/support/memorySteps';

const THEME = buildMemoryItem({ text: 'Saying yes' });
const CURRENT_NARRATIVE = buildMemoryItem({ kind: 'narrative', text: 'You agree.' });
const OUTDATED_NARRATIVE = { ...CURRENT_NARRATIVE, createdAt: '2026-01-01T09:00:00.000Z' };
const REFRESH_LABEL = 'Refresh the narrative';

it.each([
  ['is offered to a free user whose items have changed', 'free', OUTDATED_NARRATIVE, 1],
  ['is not offered to a free user whose items are unchanged', 'free', CURRENT_NARRATIVE, 0],
  ['is always offered to a subscriber', 'premium', CURRENT_NARRATIVE, 1],
] as const)('a refresh %s', async (_name, entitlement, narrative, expectedButtonCount) => {
  await renderReflection([THEME, narrative], { account: { entitlement } });

  expect(screen.queryAllByRole('button', { name: REFRESH_LABEL })).toHaveLength(
    expectedButtonCount,
  );
});

it('leaves a withheld narrative out of the request for its replacement', async () => {
  const theme = buildMemoryItem({ text: crypto.randomUUID() });
  await renderReflection([theme, { ...CURRENT_NARRATIVE, isWithheld: true }]);

  await requestProposal();

  expect(await getProviderRequests(theme.text)).toEqual([
    expect.not.stringContaining(CURRENT_NARRATIVE.text),
  ]);
});

it('tells a free user when the next narrative is available', async () => {
  await renderReflection([THEME]);
  await requestProposal();
  await pressButton('Accept this narrative');

  await pressButton(/^Delete: You have been listening/);
  await pressButton('Delete');

  expect(await screen.findByText(/^The free plan includes one narrative a week/)).toBeOnTheScreen();
});

it('explains the fair-use limit in place of the Paywall', async () => {
  jest
    .spyOn(ApiClient.prototype, 'requestNarrative')
    .mockRejectedValueOnce(new ApiError('fair_use_limit_reached', { status: 402 }));
  await renderReflection([THEME], { account: { entitlement: 'premium' } });

  await pressButton('Write it with AI');

  expect(await screen.findByText(/^That is all the narratives for today/)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: PAYWALL_TITLE })).toBeNull();
});

it("repeats a failed write without using a free user's next request", async () => {
  const restoreWrites = await failTableWrites(
    await renderReflection([THEME]),
    'INSERT',
    'narrativeProposal',
  );
  await pressButton('Write it with AI');
  await screen.findByText(DISK_FULL_MESSAGE);

  await restoreWrites();
  await pressButton('Retry');

  expect(await screen.findByText(PROPOSAL_TITLE)).toBeOnTheScreen();
});

describe('while the request is pending', () => {
  async function renderPendingRequest() {
    const app = await renderReflection([THEME, buildMemoryItem({ text: 'Rest' })]);
    let resolveRequest = () => {};
    const requestSpy = jest.spyOn(ApiClient.prototype, 'requestNarrative').mockReturnValueOnce(
      new Promise((resolve) => {
        resolveRequest = () => resolve({ narrative: 'You say yes.' });
      }),
    );
    await pressButton('Write it with AI');
    await waitFor(() => expect(requestSpy).toHaveBeenCalled());
    return { ...app, resolveRequest };
  }

  it('deleting one of its themes withholds the result', async () => {
    const { resolveRequest, listSharedTexts } = await renderPendingRequest();
    await pressButton('Delete: Saying yes');
    await pressButton('Delete');
    await waitForTextRemoval(THEME.text);

    resolveRequest();
    await acceptProposal();

    expect(await listSharedTexts()).toEqual(['Rest']);
  });

  it('turning memory off discards the result', async () => {
    const { resolveRequest, runTransaction } = await renderPendingRequest();
    await pressControl('switch', 'Memory');
    await screen.findByRole('switch', { checked: false });

    resolveRequest();
    await pressControl('switch', 'Memory');

    await screen.findByRole('button', { name: 'Write it with AI', disabled: false });
    expect(await runTransaction(getNarrativeProposal)).toBeNull();
  });
});

it("opens the Paywall when the week's narrative was used on another phone", async () => {
  const { token } = await renderReflection([THEME]);
  await new ApiClient(getTestApiUrl(), token).requestNarrative({
    memoryItems: [{ kind: 'theme', text: 'Rest' }],
    locale: 'en',
  });

  await pressButton('Write it with AI');

  expect(await screen.findByRole('heading', { name: PAYWALL_TITLE })).toBeOnTheScreen();
});

it('opens no Paywall once the user has left Reflection', async () => {
  await renderReflection([THEME]);
  let rejectRequest = () => {};
  const requestSpy = jest.spyOn(ApiClient.prototype, 'requestNarrative').mockReturnValueOnce(
    new Promise((_resolve, reject) => {
      rejectRequest = () => reject(new ApiError('narrative_limit_reached', { status: 402 }));
    }),
  );
  await pressButton('Write it with AI');
  await waitFor(() => expect(requestSpy).toHaveBeenCalled());
  await pressButton('Add');

  await act(async () => rejectRequest());

  expect(screen.queryByRole('heading', { name: PAYWALL_TITLE })).not.toBeOnTheScreen();
});

it('needs a connection', async () => {
  await renderReflection([THEME]);
  setNetworkConnected(false);

  await pressButton('Write it with AI');

  expect(await screen.findByText('Needs connection.')).toBeOnTheScreen();
});

it('lets a free user try again after the provider fails', async () => {
  await renderReflection([buildMemoryItem({ text: `#failonce ${crypto.randomUUID()}` })]);
  await pressButton('Write it with AI');
  await screen.findByText(/could not answer just now/);

  await pressButton('Write it with AI');

  expect(await screen.findByText(PROPOSAL_TITLE)).toBeOnTheScreen();
});

it.each([
  ['a generated narrative has', true, 1],
  ["the user's own narrative lacks", false, 0],
])('%s the AI label and Report', async (_name, isAiGenerated, expectedCount) => {
  await renderReflection([{ ...CURRENT_NARRATIVE, isAiGenerated }]);

  expect(screen.queryAllByText('AI')).toHaveLength(expectedCount);
  expect(screen.queryAllByRole('button', { name: /^Report: / })).toHaveLength(expectedCount);
});
