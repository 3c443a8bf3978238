import {createRoot} from 'react-dom/client';

import {loadFonts} from './fonts';

const wideWindowQuery = matchMedia('(min-width: 800px)');

/** The simulator loads this same page in a phone-sized iframe, which then runs the app. */
async function startPreview(rootElement: HTMLElement): Promise<void> {
  // Tests fail on uncaught errors, and must also see those that the error boundary catches.
  const root = createRoot(rootElement, {
    onCaughtError: error => reportError(error),
  });
  await loadFonts();
  if (wideWindowQuery.matches) {
    const {Simulator} = await import('./simulator/Simulator');
    root.render(<Simulator />);
  } else {
    const {startApp} = await import('./start-app');
    startApp(root);
  }
}

wideWindowQuery.addEventListener('change', () => location.reload());
void startPreview(document.getElementById('root')!);
