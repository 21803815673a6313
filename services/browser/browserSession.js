import { judge, parseLink } from '@wary/core/verdict';
import { createStore } from 'zustand/vanilla';

import { followChain } from './followChain';
import { loadResources } from './loadResources';

const NEW_VISIT_STATE = {
  page: null,
  stopReason: null,
  result: null,
  isJavaScriptOn: false,
  hasPasswordField: false,
  isReadOnly: false,
};

/**
 * One opening of the safe browser, for the main link of a verdict `report`. Its store holds the current
 * visit: `hops`, then `page` or `stopReason`, and `result`, which is judge's result for the last hop.
 * `history` holds the chains of the earlier pages, never their content.
 */
export function createBrowserSession({ certApi, fetchHop }, report) {
  const scannedLink = parseLink(report.result.links[0].href);
  const isScanDangerous = report.result.verdict === 'dangerous';
  // The user confirmed a Dangerous scan before the session was opened.
  const consents = {
    dangerousHosts: new Set(isScanDangerous ? [scannedLink.host] : []),
    unencryptedHosts: new Set(),
  };
  const certificates = new Map(report.certificates);
  const certificateOf = (host) => certificates.get(host) ?? null;
  const store = createStore(() => ({ ...NEW_VISIT_STATE, hops: [], history: [] }));
  let visitController = new AbortController();

  async function judgeWithCertificates(link) {
    // A certificate says nothing about a page that arrived over http.
    if (link.protocol === 'http:') return judge(link.href);

    const missingHosts = judge(link.href).hosts.filter((host) => !certificateOf(host));
    await Promise.all(
      missingHosts.map(async (host) => certificates.set(host, await certApi.fetchCertificate(host))),
    );
    return judge(link.href, { certificateOf });
  }

  async function loadVisit(link, earlierHops, signal, setState) {
    const context = { fetchHop, consents, certificateOf, signal, onHops: (hops) => setState({ hops }) };
    const { hops, page, stopReason } = await followChain(link, earlierHops, context);
    if (signal.aborted) return;

    const resultPromise = judgeWithCertificates(hops.at(-1).link);
    if (page) {
      await loadResources(page.resourceTable, context);
      setState({ page, hasPasswordField: page.hasPasswordField, result: await resultPromise });
    } else {
      setState({ stopReason });
      setState({ result: await resultPromise });
    }
  }

  function visitLink(link, earlierHops) {
    visitController.abort();
    visitController = new AbortController();
    const { signal } = visitController;
    function setVisitState(changes) {
      if (!signal.aborted) store.setState(changes);
    }

    setVisitState(NEW_VISIT_STATE);
    return loadVisit(link, earlierHops, signal, setVisitState).catch(() =>
      setVisitState({ stopReason: 'unreadable' }),
    );
  }

  /** Fetches only the last hop again: the earlier ones may be single-use links. */
  function resumeChain(hops) {
    return visitLink(hops.at(-1).targetLink, hops.slice(0, -1));
  }

  const retryVisit = () => resumeChain(store.getState().hops);

  /** Accepts the 'dangerous' or 'unencrypted' stop for its host, and continues. */
  function confirmStop() {
    const { hops, stopReason } = store.getState();
    const acceptedHosts = stopReason === 'dangerous' ? consents.dangerousHosts : consents.unencryptedHosts;
    acceptedHosts.add(hops.at(-1).link.host);
    return retryVisit();
  }

  /** Follows a link that was tapped in the page, or that its script navigated to. */
  async function openLink(link) {
    const { hops, history, page, isJavaScriptOn } = store.getState();
    // A page can report further navigations before its view is unmounted.
    if (!page) return;

    const isScriptRedirect = isJavaScriptOn && page.isDestinationHidden;
    store.setState({ history: [...history, hops] });
    await visitLink(link, isScriptRedirect ? hops : []);
  }

  function goBack() {
    const { history } = store.getState();
    store.setState({ history: history.slice(0, -1) });
    return resumeChain(history.at(-1));
  }

  return {
    store,
    scannedLink,
    scannedPayload: report.payload,
    isScanDangerous,
    openScannedLink: () => visitLink(scannedLink, []),
    openLink,
    goBack,
    retryVisit,
    confirmStop,
    setJavaScript: (isJavaScriptOn) => store.setState({ isJavaScriptOn }),
    showReadOnly: () => store.setState({ isReadOnly: true, isJavaScriptOn: false }),
    reportPasswordField: () => store.setState({ hasPasswordField: true }),
    reportViewFailure: () => store.setState({ page: null, isJavaScriptOn: false, stopReason: 'unreadable' }),
    abortVisit: () => visitController.abort(),
  };
}
