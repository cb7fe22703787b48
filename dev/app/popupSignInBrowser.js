const CLOSE_CHECK_INTERVAL_MS = 250;

/**
 * Stands in for the system's sign-in browser with a popup. A browser cannot open the app's deep
 * link, so dev/backend/identityProvider/relayRedirect.js posts it to this window.
 */
export const popupSignInBrowser = {
  async openSession(authorizationUrl, redirectUrl) {
    const popup = window.open(authorizationUrl, 'sign-in', 'width=420,height=640');
    if (!popup) throw new Error('The browser blocked the sign-in popup');

    return new Promise((resolve) => {
      const timer = setInterval(() => popup.closed && finishSession(null), CLOSE_CHECK_INTERVAL_MS);
      window.addEventListener('message', handleMessage);

      function handleMessage({ source, data }) {
        if (source === popup && String(data).startsWith(redirectUrl)) finishSession(data);
      }

      function finishSession(url) {
        clearInterval(timer);
        window.removeEventListener('message', handleMessage);
        popup.close();
        resolve(url);
      }
    });
  },
};
