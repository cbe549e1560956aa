import './page.css';

import { createRoot } from 'react-dom/client';

async function renderPage() {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  // A wide window shows the panel, whose phone frame loads this page again at phone width.
  const wideWindow = matchMedia('(min-width: 780px)');
  wideWindow.addEventListener('change', () => location.reload());

  if (wideWindow.matches) {
    const { PreviewPage } = await import('./panel/PreviewPage');
    root.render(<PreviewPage />);
  } else {
    const { launchApp } = await import('./browser/launchApp');
    await launchApp(root);
  }
}

void renderPage();
