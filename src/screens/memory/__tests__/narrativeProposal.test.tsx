import { screen } from '@testing-library/react-native';

import { buildMemoryItem } from '@dev/factories';
import { findFilesContaining } from '@tests/support/encryptedDatabase';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { openTab, pressButton, pressControl } from '@tests/support/interactions';
import {
  acceptProposal,
  PROPOSAL_TITLE,
  renderReflection,
  requestProposal,
  waitForTextRemoval,
} from '@tests/support/memorySteps';

const THEME = buildMemoryItem({ text: 'Saying yes' });
const NARRATIVE = buildMemoryItem({
  kind: 'narrative',
  text: 'You agree.',
  createdAt: '2026-01-01T09:00:00.000Z',
});

async function renderProposal(...parameters: Parameters<typeof renderReflection>) {
  const app = await renderReflection(...parameters);
  await requestProposal();
  return app;
}

it('shares the current narrative until the proposal is accepted', async () => {
  const { listSharedTexts } = await renderProposal([THEME, NARRATIVE]);

  expect(await listSharedTexts()).toEqual([NARRATIVE.text, THEME.text]);
});

it('replaces the current narrative once the proposal is accepted', async () => {
  const { readJournal } = await renderProposal([THEME, NARRATIVE]);

  await acceptProposal();

  await waitForTextRemoval(PROPOSAL_TITLE);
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
  const { listSharedTexts } = await renderProposal([THEME, NARRATIVE], {
    account: { entitlement: 'premium' },
  });

  await pressButton('Dismiss');

  await waitForTextRemoval(PROPOSAL_TITLE);
  expect(await listSharedTexts()).toEqual([NARRATIVE.text, THEME.text]);
});

it("asks before a free user dismisses the week's proposal", async () => {
  await renderProposal([THEME]);

  await pressButton('Dismiss');
  await pressButton('Cancel');

  expect(await screen.findByText(PROPOSAL_TITLE)).toBeOnTheScreen();
});

it('keeps the proposal across a relaunch', async () => {
  const { relaunchApp } = await renderProposal([THEME]);

  relaunchApp();
  await openTab('Reflection');

  expect(await screen.findByText(PROPOSAL_TITLE)).toBeOnTheScreen();
});

it('keeps both texts when the accepted narrative cannot be stored', async () => {
  const app = await renderProposal([THEME, NARRATIVE]);
  await failTableWrites(app, 'INSERT', 'memoryItems');

  await pressButton('Accept this narrative');

  await screen.findByText(DISK_FULL_MESSAGE);
  expect(screen.getByText(PROPOSAL_TITLE)).toBeOnTheScreen();
  expect(await app.listSharedTexts()).toContain(NARRATIVE.text);
});

it('does not accept the proposal while memory is off', async () => {
  await renderProposal([THEME]);

  await pressControl('switch', 'Memory');

  await screen.findByText('Turn memory on to accept it.');
  expect(screen.getByRole('button', { name: 'Accept this narrative' })).toBeDisabled();
});

it('reports a proposal', async () => {
  await renderProposal([THEME]);

  await pressButton(/^Report: You have been listening/);
  await pressButton('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent('Report sent. Thank you.');
});

describe('deleting an item that the proposal retells', () => {
  it('leaves no copy of a theme on disk by default', async () => {
    const { dependencies } = await renderProposal([THEME]);

    await pressButton('Delete: Saying yes');
    await pressButton('Delete');

    await waitForTextRemoval(PROPOSAL_TITLE);
    expect(findFilesContaining(dependencies.databaseDirectory, THEME.text)).toEqual([]);
  });

  it('withholds a proposal that is kept and then accepted', async () => {
    const { listSharedTexts } = await renderProposal([THEME]);
    await pressButton('Delete: Saying yes');
    await pressControl('checkbox', 'Also delete the narrative');
    await pressButton('Delete');

    await acceptProposal();

    expect(await listSharedTexts()).toEqual([]);
  });

  it('withholds a proposal that continues a deleted narrative', async () => {
    const { listSharedTexts } = await renderProposal([THEME, NARRATIVE]);
    await pressButton('Delete: You agree.');
    await pressButton('Delete');

    await acceptProposal();

    expect(await listSharedTexts()).toEqual([THEME.text]);
  });
});
