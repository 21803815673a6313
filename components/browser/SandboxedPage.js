import { PASSWORD_FIELD_MESSAGE, renderDocument } from '@wary/core/browser';
import { parseLink } from '@wary/core/verdict';
import { useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { showToast } from '../Toast';

export function SandboxedPage({ session, visit }) {
  const { PageView } = useServices();
  const { page, isJavaScriptOn, maskText } = visit;
  const html = useMemo(() => renderDocument(page, { isJavaScriptOn }), [page, isJavaScriptOn]);

  function followUrl(url) {
    const link = parseLink(url);
    if (link) session.openLink(link);
    else showToast(getText('browser.notWebLink'));
  }

  function handleMessage(message) {
    if (message === PASSWORD_FIELD_MESSAGE) session.reportPasswordField();
  }

  return (
    <PageView
      key={String(isJavaScriptOn)}
      html={html}
      link={page.link}
      label={getText('browser.pageLabel', { host: maskText(page.link.host) })}
      isJavaScriptOn={isJavaScriptOn}
      onNavigate={followUrl}
      onMessage={handleMessage}
      onFailure={session.reportViewFailure}
    />
  );
}
