/** Drives and reads the app as a user does: by role and accessible name. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/ui/DelayedButton';
import { TAB_ROLE } from '../src/components/ui/tabRole';
import { advanceTime } from './system';

type Name = string | RegExp;
type ControlRole = 'button' | 'checkbox' | 'link' | 'radio' | 'switch' | 'tab';

export async function pressControl(role: ControlRole, name: Name): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = (name: Name) => pressControl('button', name);
export const selectOption = (name: Name) => pressControl('radio', name);
export const toggleSwitch = (name: Name) => pressControl('switch', name);
export const openTab = (name: Name) => pressControl(TAB_ROLE, name);

export async function pressDelayedButton(name: Name): Promise<void> {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}

/** Presses twice before React can render the result of the first press. */
export async function doubleTapButton(name: Name): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export const queryHeading = (name: Name) => screen.queryByRole('heading', { name });
export const queryButton = (name: Name) => screen.queryByRole('button', { name });

/** Returns all text and accessibility labels that are currently exposed, one per line. */
export function getExposedText(): string {
  const texts = screen
    .queryAllByText(/./)
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => String(props['aria-label'] ?? props.accessibilityLabel));
  return [...texts, ...labels].join('\n');
}
