export const CLIENT_ID = 'strandline';
export const PHONE_REDIRECT_URI = 'org.strandline.app:/oauthredirect';

export function getRedirectUris(previewPort: number | undefined): string[] {
  const previewHosts =
    previewPort === undefined ? [] : ['localhost', '127.0.0.1'];
  return [
    PHONE_REDIRECT_URI,
    ...previewHosts.map(host => `http://${host}:${previewPort}/callback.html`),
  ];
}
