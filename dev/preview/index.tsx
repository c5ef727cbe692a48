import { App } from '@matspot/mobile/src/App';
import { openDeepLink } from '@matspot/mobile/src/store/linkStore';
import { registerRootComponent } from 'expo';

import { previewServices } from './services/previewServices';

/** A browser cannot open matspot:// links, so the preview reads them from the URL's fragment. */
function openLinkInFragment(): void {
  const url = window.location.hash.slice(1);
  if (!url) return;
  window.history.replaceState(null, '', '/');
  openDeepLink(url);
}

window.addEventListener('hashchange', openLinkInFragment);
openLinkInFragment();

registerRootComponent(() => <App services={previewServices} />);
