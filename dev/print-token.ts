/** Signs in to the running development server and prints the access token. */
import {signIn} from './account';
import {runScript, SetupError} from './run-script';
import {readPortSetting} from './port-settings';
import {isUrlReady} from './stack/child-process';

runScript(async () => {
  const login = process.argv[2]?.trim();
  if (!login) {
    throw new SetupError('Usage: npm run --silent dev:token -- <login>');
  }
  const apiUrl = `http://localhost:${readPortSetting('api')}`;
  if (!(await isUrlReady(`${apiUrl}/health`))) {
    throw new SetupError(
      `No server answers at ${apiUrl}. Start "npm run dev", or set API_PORT.`,
    );
  }
  console.log((await signIn(apiUrl, login)).accessToken);
});
