import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';

import { waitUntilIdle } from './renderApp';
import { selectionsByInput } from '../fakes/fakeKeyboard';

/** Returns queries over what the user can reach: the open modal, or else the screen. */
export function getTopLayer() {
  const modal = screen.UNSAFE_queryAllByType(Modal).find((element) => element.props.visible);
  return modal ? within(modal) : screen;
}

export function getButton(name: string | RegExp) {
  return getTopLayer().getByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(getButton(name));
  await waitUntilIdle();
}

export async function selectRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await waitUntilIdle();
}

export function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

export async function toggleSwitch(name: string) {
  fireEvent.press(getSwitch(name));
  await waitUntilIdle();
}

function getInput(label: string): TextInput {
  const inputs = screen.UNSAFE_getAllByType(TextInput);
  return inputs.find((input) => input.props['aria-label'] === label)!.instance;
}

export function focusField(label: string) {
  act(() => getInput(label).focus());
}

/** Replaces the field's text in one edit, as a paste over the selection does. */
export function fillField(label: string, text: string) {
  selectionsByInput.delete(getInput(label));
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { text } });
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Types each key over the field's current selection. */
export function typeKeys(label: string, keys: string) {
  for (const key of keys) {
    const text = screen.getByLabelText(label).props.value;
    const [start, end] = selectionsByInput.get(getInput(label)) ?? [text.length, text.length];
    fillField(label, text.slice(0, start) + key + text.slice(end));
  }
}

export function getTotalBar() {
  return screen.getByRole('summary');
}

function getTopOffset(element: ReturnType<typeof getButton>): number {
  return element.props.style?.top ?? getTopOffset(element.parent!);
}

/** FlashList positions recycled cards absolutely, so tree order is not screen order. */
export function getHistoryCards() {
  return screen
    .queryAllByRole('button', { name: /\d:\d\d [ap]m$/ })
    .sort((a, b) => getTopOffset(a) - getTopOffset(b));
}

export function getHistoryTitles() {
  return getHistoryCards().map((card) => within(card).getAllByText(/./)[0]!.props.children);
}

export async function openTab(name: 'Counter' | 'History' | 'Settings') {
  fireEvent.press(screen.getByLabelText(name));
  await waitUntilIdle();
}

export async function openEntry(title: string) {
  await openTab('History');
  await pressButton(title);
}

export async function openSetting(title: string) {
  await openTab('Settings');
  await pressButton(title);
}

/** Leaves a Settings screen for the Counter. */
export async function returnToCounter() {
  await pressButton('Back');
  await openTab('Counter');
}

/** Opens the Save sheet and submits it unchanged. */
export async function saveCount() {
  await pressButton('Save');
  await pressButton('Save');
}

export function createPendingPromise() {
  return new Promise<never>(() => undefined);
}
