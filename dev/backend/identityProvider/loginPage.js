export function renderLoginPage(title) {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${title} stand-in</title>
  <style>
    body { max-width: 22rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui; }
    form, label:not(:has([type=checkbox])) { display: grid; }
    form { gap: 1rem; }
    input, button { padding: 0.6rem; font: inherit; }
  </style>
  <h1>${title} stand-in</h1>
  <p>A local OpenID provider for development. Sign in as anyone.</p>
  <form method="post">
    <label>E-mail <input name="email" value="ioana@gmail.com" /></label>
    <label>First name <input name="givenName" value="Ioana" /></label>
    <label><input type="checkbox" name="isEmailVerified" value="true" checked /> Verified address</label>
    <button>Continue</button>
    <button name="action" value="cancel">Cancel</button>
  </form>
</html>`;
}
