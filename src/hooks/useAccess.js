import { setStringAsync } from 'expo-clipboard';
import i18next from 'i18next';
import { accessEndsAt, isCommitted } from '../../rules/jobs';
import { showFailure, showMessage } from '../helpers/toast';
import { openDirections } from '../services/device/otherApps';
import { useSyncStore } from '../stores/syncStore';
import { useFromList, useList, useMissingState } from './useList';
import { useNow } from './useNow';

const failure = (code) => () => showFailure(i18next.t(`errors.${code}`));

/**
 * The job's property and, when she may see them and they are here, its `secrets`; otherwise `why` not.
 * They are `outdated` from the office's change until the new ones have been fetched.
 */
export default function useAccess(job) {
  const { byId } = useList('properties');
  const confirmedJob = useFromList('jobs', ({ confirmed }) => confirmed.get(job.id));
  const held = useSyncStore(({ access }) => access[job.propertyId]);
  const isFailing = useSyncStore(({ accessFailing, problem }) => accessFailing && !problem);
  const hasEnded = useNow((now) => now > accessEndsAt(job));
  const property = byId.get(job.propertyId);
  const heldState = useMissingState(held);
  const why =
    (!isCommitted(job) && 'errors.access_hidden') ||
    (hasEnded && 'access.ended') ||
    (!isCommitted(confirmedJob) && 'access.afterSending') ||
    (!held && `list.${isFailing ? 'failed' : heldState}`);
  return {
    property,
    state: useMissingState(property),
    why,
    secrets: why ? undefined : held,
    outdated: !why && held.accessVersion < property?.accessVersion,
    showWay: () => openDirections(property).catch(failure('no_map_app')),
    copy: (text) =>
      setStringAsync(text).then(() => showMessage(i18next.t('access.copied')), failure('unknown')),
  };
}
