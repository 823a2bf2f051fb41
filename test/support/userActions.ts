import { fireEventAsync, screen } from '@testing-library/react-native';

/** Selects by test id, because a tab's role differs between iOS and Android. */
export async function openTab(tabName) {
  await fireEventAsync.press(screen.getByTestId(`tab-${tabName}`));
}

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name) {
  await pressControl('button', name);
}
