import { useState } from 'react';
import { AREA_MAX, OTHER_AREA, STANDARD_AREAS } from '../../../../rules/properties';
import { cleanText } from '../../../../rules/text';
import AppText from '../../../components/atoms/AppText';
import PageScrollView from '../../../components/atoms/PageScrollView';
import TextField from '../../../components/atoms/TextField';
import RadioGroup from '../../../components/molecules/RadioGroup';
import Viewfinder from '../../../components/organisms/Viewfinder';
import { areaName } from '../../../helpers/areaName';
import { useList } from '../../../hooks/useList';
import {
  captureFromCamera,
  queuePhoto,
  useCameraAccess,
  usePhotos,
} from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';
import { layout } from '../../../styles';
import ScreenLayout from '../shared/ScreenLayout';
import withJob from './withJob';

function ProofCamera({ job }) {
  const { t } = useI18n();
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
    <ScreenLayout title={t('photos.title')}>
      <PageScrollView>
        <Viewfinder
          {...useCameraAccess()}
          onShutter={(camera) => captureFromCamera(camera, (photo) => queuePhoto(photo, details))}
        >
          <RadioGroup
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
        <AppText variant="small" aria-live="polite" style={layout.centredText}>
          {photos.length > 0 ? t('photos.taken', { count: photos.length }) : t('photos.empty')}
        </AppText>
      </PageScrollView>
    </ScreenLayout>
  );
}

export default withJob(ProofCamera);
