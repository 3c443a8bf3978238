import {SetupError} from './run-script';
import {isPortFree} from './stack/ports';

const PORT_SETTINGS = {
  api: {variableName: 'API_PORT', defaultPort: 8080},
  metro: {variableName: 'RCT_METRO_PORT', defaultPort: 8081},
  preview: {variableName: 'PREVIEW_PORT', defaultPort: 5173},
  oidc: {variableName: 'OIDC_PORT', defaultPort: 9090},
  inbox: {variableName: 'INBOX_PORT', defaultPort: 1080},
};

type ServiceName = keyof typeof PORT_SETTINGS;

export function readPortSetting(serviceName: ServiceName): number {
  const {variableName, defaultPort} = PORT_SETTINGS[serviceName];
  const setting = process.env[variableName] || defaultPort;
  const port = Number(setting);
  if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
    throw new SetupError(
      `${variableName} is "${setting}". Set it to a port from 1024 to 65535.`,
    );
  }
  return port;
}

export async function requireFreePort(
  serviceName: ServiceName,
): Promise<number> {
  const port = readPortSetting(serviceName);
  if (!(await isPortFree(port))) {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that uses it, or set ${PORT_SETTINGS[serviceName].variableName} to a free port.`,
    );
  }
  return port;
}
