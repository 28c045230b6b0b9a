import { noticesOf } from '../stores/selectors/notices';
import { useSyncStore } from '../stores/syncStore';

const NONE = [];

/** The notices of all her companies, since none may wait unseen behind the company switcher. */
export const useNotices = () =>
  useSyncStore((state) => (noticesOf(state).length > 0 ? noticesOf(state) : NONE));
