/** The system browser showing OpenStreetMap's login. `reply` stands for what the user does there. */
export const createLoginPage = ({ setAppState, openLink }) => {
  const page = {
    visits: [],
    /** Gives the redirect's query, or null to close the browser. */
    reply: ({ state }) => ({ code: 'the-code', state }),
    isRedirectLate: false,
  };

  const visit = (address) => {
    const url = new URL(address);
    const query = Object.fromEntries(url.searchParams);
    page.visits.push({ address: `${url.origin}${url.pathname}`, query });
    if (url.pathname === '/logout') return visit(url.origin + query.referer);
    const reply = page.reply(query);
    return reply && `${query.redirect_uri}?${new URLSearchParams(reply)}`;
  };

  const openAuthSessionAsync = async (address) => {
    const url = visit(address);
    return url ? { type: 'success', url } : { type: 'cancel' };
  };

  // Android has no session: the app comes back, and a link arrives before or after that.
  const openBrowserAsync = async (address) => {
    const url = visit(address);
    setAppState('background');
    if (url) setTimeout(() => openLink(url), page.isRedirectLate ? 50 : 0);
    setTimeout(() => setAppState('active'), 0);
    return { type: 'opened' };
  };

  return Object.assign(page, {
    install: ({ addExpoModule }) =>
      addExpoModule('ExpoWebBrowser', { openAuthSessionAsync, openBrowserAsync }),
  });
};
