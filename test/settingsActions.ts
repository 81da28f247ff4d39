import { press } from './userActions';

/** Opens Settings from a tab, then presses the row whose label matches `title`. */
export async function openSettingsRow(title: string | RegExp) {
  await press('Settings');
  await press(title);
}
