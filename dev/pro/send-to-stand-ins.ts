/** A `fetch` that reaches only the stand-in stores: `https://host/path` is their `/host/path`. */
export function sendToStandIns(storeUrl: string): typeof fetch {
  return (url, init) => {
    const { host, pathname, search } = new URL(String(url));
    return fetch(`${storeUrl}/${host}${pathname}${search}`, init);
  };
}
