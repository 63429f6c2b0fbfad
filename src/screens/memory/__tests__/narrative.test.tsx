import { screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { buildMemoryItem } from '@dev/factories';
import { getProviderRequests, getTestApiUrl } from '@tests/support/devApi';
import { pressAndroidBack, setNetworkConnected } from '@tests/support/deviceState';
import { PAYWALL_TITLE } from '@tests/support/dialogue';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { openTab, pressButton } from '@tests/support/interactions';
import { renderReflection, SAVED_MESSAGE, waitForTextRemoval } from '@tests/support/memorySteps';

const THEME = buildMemoryItem({ text: 'Saying yes' });
const CURRENT_NARRATIVE = buildMemoryItem({ kind: 'narrative', text: 'You agree.' });
const OUTDATED_NARRATIVE = { ...CURRENT_NARRATIVE, createdAt: '2026-01-01T09:00:00.000Z' };
const REFRESH_LABEL = 'Refresh the narrative';
const PROPOSAL_TITLE = 'Does this ring true?';

async function requestProposal() {
  await pressButton(/^(Write it with AI|Refresh the narrative)$/);
  await screen.findByText(PROPOSAL_TITLE);
}

async function acceptProposal() {
  await pressButton('Accept this narrative');
  await screen.findByText(SAVED_MESSAGE);
}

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

it('replaces the current narrative once the proposal is accepted', async () => {
  const { readJournal } = await renderReflection([THEME, OUTDATED_NARRATIVE]);
  await requestProposal();

  await acceptProposal();

  expect((await readJournal()).memoryItems).toMatchObject([
    {
      kind: 'narrative',
      text: expect.stringContaining(THEME.text),
      isAiGenerated: true,
      isWithheld: false,
    },
    THEME,
  ]);
});

it('keeps the current narrative when the proposal is dismissed', async () => {
  const { listSharedTexts } = await renderReflection([THEME, OUTDATED_NARRATIVE]);
  await requestProposal();

  await pressButton('Dismiss');

  await waitForTextRemoval(PROPOSAL_TITLE);
  expect(await listSharedTexts()).toEqual([OUTDATED_NARRATIVE.text, THEME.text]);
});

it('leaves a withheld narrative out of the request for its replacement', async () => {
  const theme = buildMemoryItem({ text: crypto.randomUUID() });
  await renderReflection([theme, { ...CURRENT_NARRATIVE, isWithheld: true }]);

  await requestProposal();

  expect(await getProviderRequests(theme.text)).toEqual([
    expect.not.stringContaining(CURRENT_NARRATIVE.text),
  ]);
});

it('withholds a proposal that is accepted after one of its themes was deleted', async () => {
  const { listSharedTexts } = await renderReflection([THEME, buildMemoryItem({ text: 'Rest' })]);
  await requestProposal();
  await pressButton('Delete: Saying yes');
  await pressButton('Delete');

  await acceptProposal();

  expect(await listSharedTexts()).toEqual(['Rest']);
});

it('keeps the proposal when the user leaves Reflection', async () => {
  await renderReflection([THEME]);
  await requestProposal();

  pressAndroidBack();
  await waitForTextRemoval(PROPOSAL_TITLE);
  await openTab('Reflection');

  expect(await screen.findByText(PROPOSAL_TITLE)).toBeOnTheScreen();
});

it('keeps both texts when the proposal cannot be stored', async () => {
  const app = await renderReflection([THEME, OUTDATED_NARRATIVE]);
  await requestProposal();
  await failTableWrites(app, 'INSERT', 'memoryItems');

  await pressButton('Accept this narrative');

  await screen.findByText(DISK_FULL_MESSAGE);
  expect(screen.getByText(PROPOSAL_TITLE)).toBeOnTheScreen();
  expect(await app.listSharedTexts()).toContain(OUTDATED_NARRATIVE.text);
});

it('tells a free user when the next narrative is available', async () => {
  await renderReflection([THEME]);
  await requestProposal();

  await pressButton('Dismiss');

  expect(await screen.findByText(/^The free plan includes one narrative a week/)).toBeOnTheScreen();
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

it('reports a proposal', async () => {
  await renderReflection([THEME]);
  await requestProposal();

  await pressButton(/^Report: You have been listening/);
  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Report sent. Thank you.');
});

it.each([
  ['a generated narrative has', true, 1],
  ["the user's own narrative lacks", false, 0],
])('%s the AI label and Report', async (_name, isAiGenerated, expectedCount) => {
  await renderReflection([{ ...CURRENT_NARRATIVE, isAiGenerated }]);

  expect(screen.queryAllByText('AI')).toHaveLength(expectedCount);
  expect(screen.queryAllByRole('button', { name: /^Report: / })).toHaveLength(expectedCount);
});
