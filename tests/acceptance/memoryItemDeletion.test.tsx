import { screen } from '@testing-library/react-native';

import { getProviderRequests } from '../support/devApi';
import {
  ANSWERED_MESSAGES,
  renderConversationList,
  sendMessage,
  waitForReplies,
} from '../support/dialogue';
import { openTab, pressButton } from '../support/interactions';
import { waitForTextRemoval } from '../support/memorySteps';

const KEPT_QUESTION = 'What do I really mean when I say “again”?';
const DELETED_THEME = 'Wanting to be seen, and stepping back when I am';

it('acceptance 9: of two accepted suggestions, only the one that is kept reaches the AI', async () => {
  const { requests } = await renderConversationList({ messages: ANSWERED_MESSAGES });
  await pressButton('End and reflect');
  await pressButton(`Accept: ${DELETED_THEME}`);
  await pressButton(`Accept: ${KEPT_QUESTION}`);
  await pressButton('Done');

  await openTab('Reflection');
  await pressButton(`Delete: ${DELETED_THEME}`);
  await pressButton('Delete');
  await waitForTextRemoval(DELETED_THEME);
  expect(screen.getByRole('button', { name: /^Delete: / })).toHaveAccessibleName(
    `Delete: ${KEPT_QUESTION}`,
  );

  const message = crypto.randomUUID();
  await openTab('Dialogue');
  await pressButton('New conversation');
  await pressButton(/^Mirror\./);
  await sendMessage(message);
  await waitForReplies();

  expect(requests[0]?.memoryItems).toEqual([{ kind: 'question', text: KEPT_QUESTION }]);
  const [providerRequest] = await getProviderRequests(message);
  expect(providerRequest).toContain(KEPT_QUESTION);
  expect(providerRequest).not.toContain(DELETED_THEME);
});
