import { useState } from 'react';
import { AREA_MAX, OTHER_AREA, STANDARD_AREAS } from '../../../../rules/properties';
import { cleanText } from '../../../../rules/text';
import Copy from '../../../components/atoms/Copy';
import Scroller from '../../../components/atoms/Scroller';
import TextField from '../../../components/atoms/TextField';
import Choices from '../../../components/molecules/Choices';
import Viewfinder from '../../../components/organisms/Viewfinder';
import { areaName } from '../../../helpers/areaName';
import useWords from '../../../hooks/view/useWords';
import { useList } from '../../../hooks/useList';
import {
  captureFromCamera,
  queuePhoto,
  useCameraAccess,
  usePhotos,
} from '../../../hooks/usePhotos';
import { layout } from '../../../styles';
import Frame from '../shared/Frame';
import aboutJob from './aboutJob';

function ProofCamera({ job }) {
  const { t } = useWords();
  const property = useList('properties').byId.get(job.propertyId);
  const { photos } = usePhotos(job.id);
  const areas = [...new Set([...STANDARD_AREAS, ...(property?.areas ?? []), OTHER_AREA])];
  const [chosen, setChosen] = useState(areas[0]);
  const [typed, setTyped] = useState('');
  const area = (chosen === OTHER_AREA && cleanText(typed)) || chosen;
  const details = {
    companyId: job.companyId,
    parentType: 'job',
    parentId: job.id,
    phase: 'proof',
    area,
  };
  return (
    <Frame title={t('photos.title')}>
      <Scroller>
        <Viewfinder
          {...useCameraAccess()}
          onShutter={(camera) => captureFromCamera(camera, (photo) => queuePhoto(photo, details))}
        >
          <Choices
            hideLabel
            label={t('labels.area')}
            options={areas.map((it) => [it, areaName(t, it)])}
            value={chosen}
            onChange={setChosen}
          />
          {chosen === OTHER_AREA && (
            <TextField
              label={t('labels.otherArea')}
              maxLength={AREA_MAX}
              value={typed}
              onChange={setTyped}
            />
          )}
        </Viewfinder>
        <Copy kind="small" aria-live="polite" style={layout.centredText}>
          {photos.length > 0 ? t('photos.taken', { count: photos.length }) : t('photos.empty')}
        </Copy>
      </Scroller>
    </Frame>
  );
}

export default aboutJob(ProofCamera);
