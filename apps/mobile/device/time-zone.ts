import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const currentZone = (): string | null => getCalendars()[0].timeZone;
const zoneAtLaunch = currentZone();

/** Hermes goes on using the zone that it started in. Only a new JavaScript runtime sees another. */
export async function restartIfZoneChanged(): Promise<void> {
  if (currentZone() !== zoneAtLaunch) await reloadAppAsync('The time zone changed');
}
