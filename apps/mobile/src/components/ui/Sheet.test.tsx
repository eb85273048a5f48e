import { render, screen } from '@testing-library/react-native';

import { installSystemEventFakes, setAppState } from '../../../test/system';
import { Sheet } from './Sheet';

it.each([
  ['inactive', 0],
  ['active', 1],
] as const)('in app state %s has content of opacity %i', async (appState, opacity) => {
  installSystemEventFakes();
  render(
    <Sheet title="Title" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  await setAppState(appState);

  expect(screen.getByTestId('sheet-content')).toHaveStyle({ opacity });
});
