import { describeNotice } from '../../../rules/notices';
import NoticeLine from './NoticeLine';

/** Each of a job's terms that differs from those that she had `known`, with both values. */
export default function TermChanges({ known, job }) {
  return describeNotice({ known, job })
    ?.lines.filter(({ term }) => term)
    .map((line) => <NoticeLine key={line.term} line={line} />);
}
