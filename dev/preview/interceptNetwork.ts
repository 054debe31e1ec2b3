// Makes the browser's requests and sockets behave like a phone's, including the Offline control.
import { controls } from './previewState';

/** Metro serves the page, so its requests and reload socket are exempt, like blob: and data: URLs. */
function isRemoteUrl(url: string | URL): boolean {
  const { host } = new URL(url, location.href);
  return host !== '' && host !== location.host;
}

function isBlocked(url: string | URL): boolean {
  return isRemoteUrl(url) && !controls.getState().isOnline;
}

const browserFetch = window.fetch;
window.fetch = async (input, init) => {
  if (isBlocked(input instanceof Request ? input.url : input)) {
    throw new TypeError('Network request failed');
  }
  return browserFetch(input, init);
};

window.XMLHttpRequest = class extends XMLHttpRequest {
  private url: string | URL = '';

  override open(method: string, url: string | URL): void {
    this.url = url;
    super.open(method, url);
  }

  override setRequestHeader(name: string, value: string): void {
    // A phone sends this header; a browser refuses it with a console error.
    if (name.toLowerCase() !== 'user-agent') super.setRequestHeader(name, value);
  }

  override send(body?: Document | XMLHttpRequestBodyInit | null): void {
    if (isBlocked(this.url)) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    else super.send(body);
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    // Closing a socket that is still connecting would log a warning, so it is closed once open.
    this.addEventListener('open', (event) => {
      if (!isBlocked(url)) return;
      event.stopImmediatePropagation();
      this.dispatchEvent(new Event('error'));
      this.close();
    });
    const unsubscribe = controls.subscribe(() => {
      if (this.readyState === this.OPEN && isBlocked(url)) this.close();
    });
    this.addEventListener('close', unsubscribe);
  }
};
