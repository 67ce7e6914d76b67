import { openTab, pressButton } from './pageActions';

export async function submitIdentifier(page, typedText) {
  await page.getByLabel('Phone number or e-mail').fill(typedText);
  await pressButton(page, 'Send code');
}

/** Goes from the sign-in screen to the code screen, and returns the code that the server sent. */
export async function requestCode(page, server, typedText) {
  await submitIdentifier(page, typedText);
  await page.getByLabel('6-digit code').waitFor();
  return (await server.callApi('GET', '/dev/last-code')).code;
}

export function enterCode(page, code) {
  return page.getByLabel('6-digit code').fill(code);
}

export function buildWrongCode(correctCode) {
  return correctCode === '000000' ? '111111' : '000000';
}

export async function signIn(page, server, typedText) {
  await enterCode(page, await requestCode(page, server, typedText));
}

export async function signUpAsLearner(page, name) {
  await page.getByLabel('Your name').fill(name);
  await pressButton(page, 'Find a teacher');
}

export async function signOut(page) {
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
}

/** Goes from the sign-in settings to the code screen, and returns the code that the server sent. */
export async function requestPhoneAddition(page, server, typedText) {
  await pressButton(page, 'Add a phone number');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(typedText);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  return (await server.callApi('GET', '/dev/last-code')).code;
}
