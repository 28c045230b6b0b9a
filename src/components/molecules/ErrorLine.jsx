import useAnnouncement from '../../hooks/view/useAnnouncement';
import StatusLine from './StatusLine';

/** Why something that she just tried did not work. A screen reader says it at once. */
export default function ErrorLine({ text, detail }) {
  return <StatusLine {...useAnnouncement(text)} text={text} detail={detail} />;
}
