import { useState } from 'react';
import { isProofOf } from '../../../../rules/photos';
import { AREA_MAX, OTHER_AREA } from '../../../../rules/properties';
import { cleanText } from '../../../../rules/text';
import TextField from '../../../components/atoms/TextField';
import RadioGroup from '../../../components/molecules/RadioGroup';
import Viewfinder from '../../../components/organisms/Viewfinder';
import { areaChoices, areaName } from '../../../helpers/areas';
import { captureFromCamera, useCameraAccess } from '../../../hooks/useCamera';
import { useDraft } from '../../../hooks/useDraft';
import { useList } from '../../../hooks/useList';
import { queuePhoto, usePhotos } from '../../../hooks/usePhotos';
import useI18n from '../../../hooks/view/useI18n';
import ScreenLayout from '../shared/ScreenLayout';
import { withJob } from './withJob';

const CAPTION_MAX = 20;

/** A caption that grew as she typed would push the shutter's bar over her text. */
function shortened(name) {
  const letters = [...name];
  return letters.length > CAPTION_MAX ? `${letters.slice(0, CAPTION_MAX).join('')}…` : name;
}

/** The area that she last chose on this job, and what she typed for Other. */
function useAreaChoice(job, areas) {
  const draft = useDraft(`area/${job.id}`);
  const [choice, setChoice] = useState(draft.values ?? { typed: '' });
  function change(changes) {
    setChoice({ ...choice, ...changes });
    draft.save({ ...choice, ...changes });
  }
  return {
    chosen: areas.includes(choice.chosen) ? choice.chosen : areas[0],
    typed: choice.typed,
    change,
  };
}

function ProofCamera({ job }) {
  const { t } = useI18n();
  const { id: parentId, companyId, propertyId, offerId } = job;
  const count = usePhotos(job.id).photos.filter((photo) => isProofOf(photo, job)).length;
  const areas = areaChoices(t, useList('properties').byId.get(propertyId)?.areas);
  const { chosen, typed, change } = useAreaChoice(job, areas);
  const area = (chosen === OTHER_AREA && cleanText(typed)) || chosen;
  const details = {
    companyId,
    propertyId,
    offerId,
    parentType: 'job',
    parentId,
    phase: 'proof',
    area,
  };
  return (
    <ScreenLayout title={t('photos.title')}>
      <Viewfinder
        {...useCameraAccess()}
        onShutter={(camera) => captureFromCamera(camera, (id) => queuePhoto(id, details))}
        captions={[
          t('photos.area', { area: shortened(areaName(t, area)) }),
          count > 0 ? t('photos.taken', { count }) : t('photos.empty'),
        ]}
      >
        <RadioGroup
          hideLabel
          label={t('labels.area')}
          options={areas.map((it) => [it, areaName(t, it)])}
          value={chosen}
          onChange={(it) => change({ chosen: it })}
        />
        {chosen === OTHER_AREA && (
          <TextField
            label={t('labels.otherArea')}
            maxLength={AREA_MAX}
            value={typed}
            onChange={(it) => change({ typed: it })}
            revealOn={chosen}
          />
        )}
      </Viewfinder>
    </ScreenLayout>
  );
}

export default withJob(ProofCamera);
