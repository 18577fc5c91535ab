import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets time pass on the fake clock, and all that it sets off finish. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function tap(role, name) {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await pass();
}

export const press = (name) => tap('button', name);

export const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
