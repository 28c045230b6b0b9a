// Tells the server of her language, so that it follows her to another phone.
import { chooseLocale } from '../services/api/me';
import { clock } from '../services/device/clock';
import { report } from '../services/device/crashReports';
import { createRetryingTask } from '../services/tasks/retryingTask';
import { forEachSession } from './forEachSession';
import { changeSettings, useSettingsStore } from './settingsStore';

forEachSession(({ services }) => {
  if (!services) return undefined;
  const { connection } = services;

  async function send() {
    const { language, isLanguageUnsent } = useSettingsStore.getState();
    if (!isLanguageUnsent || !connection.isReachable()) return;
    const { status } = await connection.request(chooseLocale(language));
    if (status === 200 && useSettingsStore.getState().language === language)
      await changeSettings({ isLanguageUnsent: false });
  }

  const task = createRetryingTask(clock, send, report);
  const stops = [
    task.stop,
    useSettingsStore.subscribe(task.run),
    services.subscribe((now, before) => now.reachable && !before.reachable && task.run()),
  ];
  task.run();
  return () => stops.forEach((stop) => stop());
});
