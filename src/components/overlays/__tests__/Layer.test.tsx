import { render } from '@testing-library/react-native';

import { DependenciesContext } from '@/contexts/DependenciesContext';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import { pressAndroidBack } from '@tests/support/deviceState';

import { Dialog } from '../Dialog';
import { Layer } from '../Layer';

it('sends Android back past a covered dialog that mounted later', () => {
  const onDismiss = jest.fn();
  render(
    <DependenciesContext value={createTestDependencies()}>
      <Dialog title="Uncovered" onDismiss={() => onDismiss('uncovered')} />
      <Layer isCovered>
        <Layer isCovered={false}>
          <Dialog title="Covered" onDismiss={() => onDismiss('covered')} />
        </Layer>
      </Layer>
    </DependenciesContext>,
  );

  pressAndroidBack();

  expect(onDismiss.mock.calls).toEqual([['uncovered']]);
});
