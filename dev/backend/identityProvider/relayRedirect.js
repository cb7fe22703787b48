/**
 * Middleware that lets a sign-in end in a desktop browser. It turns the backend's redirect to the
 * app's deep link into a page that posts the link to the window that opened the popup.
 */
export function relayAppRedirect(request, response, next) {
  response.redirect = (status, deepLink) => {
    response.removeHeader('Content-Security-Policy');
    response.removeHeader('Cross-Origin-Opener-Policy');
    response.send(`<!doctype html>
      <title>Naveta</title>
      <a href="${encodeURI(deepLink)}">Return to Naveta</a>
      <script>opener?.postMessage(document.links[0].href, '*');</script>`);
  };
  next();
}
