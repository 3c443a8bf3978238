import type {ServerResponse} from 'node:http';

const STYLESHEET = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#fff, #0a1218); color: light-dark(#10242f, #edf4f8); }
  h1 { margin: 0; padding: 16px; background: #0b6aa0; color: #fff; font-size: 20px; text-align: center; }
  h2, p, pre { margin: 0; font-size: inherit; overflow-wrap: anywhere; }
  main { display: grid; gap: 16px; max-width: 560px; margin: auto; padding: 16px; }
  form, label, article { display: grid; gap: 8px; }
  article, button, input { padding: 12px 16px; border: 0; border-radius: 12px; background: light-dark(#eef5f9, #15232d); color: inherit; font: inherit; }
  input { border: 1px solid #758b99; background: none; }
  button { min-height: 48px; color: light-dark(#0b6aa0, #6fc3f2); font-weight: 700; cursor: pointer; }
  small { display: block; color: light-dark(#506572, #9fb3c0); font-weight: 400; }
  pre { font: inherit; white-space: pre-wrap; }
`;

/** Sends a page of a development tool. `title` and `bodyHtml` must already be escaped. */
export function sendHtmlPage(
  response: ServerResponse,
  title: string,
  bodyHtml: string,
): void {
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(`<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title}</title>
    <style>${STYLESHEET}</style>
    <h1>${title}</h1>
    <main>${bodyHtml}</main>`);
}
