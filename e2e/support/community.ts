import type {Phone} from './phone';

export async function selectRadius(phone: Phone, radiusKm: number) {
  // At large text sizes, the choices are in a menu.
  const menuButton = phone.getButton(/^\d+\skm$/);
  await menuButton.or(phone.page.getByRole('radio')).first().waitFor();
  if (await menuButton.isVisible()) {
    await menuButton.click();
  }
  await phone.page.getByRole('radio', {name: `${radiusKm} km`}).click();
}

/** The badge beside the Community title. */
export function getReportCountBadge({page, t}: Phone, count: number) {
  return page.getByLabel(t('community.reportCount', {count}), {exact: true});
}
