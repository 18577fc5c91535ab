export const GOOGLE_SCRIPT_URL = 'https://accounts.google.com/gsi/client';

/** Follows Google's documented `initialize` and `renderButton`. No request leaves the machine. */
export const googleScriptFor = (email) => ({
  contentType: 'text/javascript',
  body: `window.google = { accounts: { id: {
    initialize(options) { this.options = options; },
    renderButton(holder) {
      const onclick = () => this.options.callback({ credential: this.options.client_id + ':${email}' });
      holder.append(Object.assign(document.createElement('button'), { textContent: 'Google button', onclick }));
    },
  } } };`,
});

export async function signInThroughGoogle(open, { email }, path) {
  const user = await open(null, {
    path,
    before: (page) => page.route(GOOGLE_SCRIPT_URL, (route) => route.fulfill(googleScriptFor(email))),
  });
  await user.press('Google button');
  return user;
}
