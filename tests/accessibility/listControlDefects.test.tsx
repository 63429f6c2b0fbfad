import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

import { listControlDefects } from './listControlDefects';

it.each([
  {
    defect: 'a pressable without a role',
    control: <Pressable aria-label="Save" onPress={jest.fn()} />,
    expected: { role: undefined, label: 'Save' },
  },
  {
    defect: 'a button whose only text is a hidden icon',
    control: (
      <Pressable role="button" onPress={jest.fn()}>
        <Text aria-hidden>×</Text>
      </Pressable>
    ),
    expected: { role: 'button', label: '' },
  },
  {
    defect: 'a pressable text without a role',
    control: <Text onPress={jest.fn()}>Terms</Text>,
    expected: { role: undefined, label: 'Terms' },
  },
  {
    defect: 'an input with only a placeholder',
    control: <TextInput placeholder="Email" />,
    expected: { role: 'textbox', label: '' },
  },
])('reports $defect', ({ control, expected }) => {
  render(control);

  expect(listControlDefects()).toEqual([expected]);
});
