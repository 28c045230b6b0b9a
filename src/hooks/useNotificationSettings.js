import { useEffect, useState } from 'react';
import { watchAppActivity } from '../services/device/connection';
import { report } from '../services/device/crashReports';
import { HAS_NOTIFICATIONS, mutedChannels } from '../services/device/notifications';
import { openSettings } from '../services/device/otherApps';

/** What the system keeps from her: `missed` is `all`, a channel, `browser`, or nothing. */
export default function useNotificationSettings() {
  const [muted, setMuted] = useState([]);
  useEffect(() => {
    const read = () => mutedChannels().then(setMuted, report);
    read();
    return watchAppActivity(read);
  }, []);
  const missed = muted.length > 1 ? 'all' : muted[0];
  return {
    missed: HAS_NOTIFICATIONS ? missed : 'browser',
    openSettings: () => openSettings().catch(report),
  };
}
