import { useContext } from 'react';
import NoticeCard from '../../../components/organisms/NoticeCard';
import { ActionsContext } from '../../../core/ActionsContext';
import InCompany from './InCompany';

export default function LiveNoticeCard({ notice }) {
  return (
    <InCompany of={notice}>
      <NoticeCard notice={notice} actions={useContext(ActionsContext)} />
    </InCompany>
  );
}
