import type {ServerResponse} from 'node:http';

import {sendHtmlPage} from '../html-page';

export const TEST_LOGINS = {
  recorder1: 'A logbook with finds in all five projects',
  recorder2: 'A neighbour who reports anonymously',
  verifier1: 'Project staff, with the verification queue',
};

export function sendLoginPage(response: ServerResponse): void {
  const loginButtons = Object.entries(TEST_LOGINS).map(
    ([login, description]) =>
      `<button name="login" value="${login}">${login} <small>${description}</small></button>`,
  );
  sendHtmlPage(
    response,
    'Development sign-in',
    `<form method="post">${loginButtons.join('')}</form>
    <form method="post">
      <label>Login <input name="login" required pattern=".*\\S.*" maxlength="64" autocapitalize="none"></label>
      <small>Any other name signs in as a new user.</small>
      <button>Sign in</button>
    </form>`,
  );
}
