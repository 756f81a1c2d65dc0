import type { Page } from '@playwright/test';
import type { TestMember } from '../../testing/api';
import { button, field, tab, text } from './phone';

/** From any tab, and back to Home. */
export async function signInAs(page: Page, { email, password, member }: TestMember) {
  await tab(page, /Club|会員/).click();
  await button(page, /Changed phones|機種変更/).click();
  await field(page, /^(E-mail address|メールアドレス)$/).fill(email);
  await page
    .getByLabel(/^(Password|パスワード)$/)
    .filter({ visible: true })
    .fill(password);
  await button(page, /^(Sign in|ログイン)$/).click();
  await text(page, new RegExp(member.memberNo)).waitFor();
  await tab(page, /Home|ホーム/).click();
}
