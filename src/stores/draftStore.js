import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { clock } from '../services/device/clock';
import { report } from '../services/device/crashReports';
import { openDrafts } from '../services/drafts/drafts';
import { forEachSession } from './forEachSession';

/** Her unsent forms, by name. */
export const useDraftStore = create(() => ({}));

const show = (byName) => useDraftStore.setState(byName, true);

let drafts;

forEachSession(async ({ user, services }) => {
  drafts = undefined;
  show({});
  if (!user) return;
  drafts = await openDrafts({
    userId: user.id,
    storage: AsyncStorage,
    services,
    clock,
    onChange: show,
  });
});

// The form still holds what she typed, so a failure here is not worth stopping her for.
export const saveDraft = (name, draft) => void drafts?.save(name, draft).catch(report);

export const removeDraft = (name) => void drafts?.remove(name).catch(report);
