import { ACCESS_FIELDS } from '../../../../rules/properties';
import Afterwards from '../../../components/atoms/Afterwards';
import Copy from '../../../components/atoms/Copy';
import TapButton from '../../../components/atoms/TapButton';
import TitledSection from '../../../components/atoms/TitledSection';
import CopyableField from '../../../components/molecules/CopyableField';
import PropertyMap from '../../../components/molecules/PropertyMap';
import HouseCarousel from '../../../components/organisms/HouseCarousel';
import useWords from '../../../hooks/view/useWords';
import useAccess from '../../../hooks/useAccess';

export default function AccessSection({ job }) {
  const { t } = useWords();
  const { property, state, secrets, why, showWay, copy } = useAccess(job);
  const given = ACCESS_FIELDS.filter((name) => secrets?.[name]);
  return (
    <TitledSection title={t('access.title')} icon="access">
      {property ? (
        <>
          <Copy selectable>{property.address}</Copy>
          <PropertyMap lat={property.lat} lng={property.lng} />
          <TapButton
            mode="outlined"
            icon="directions"
            label={t('access.directions')}
            onPress={showWay}
          />
        </>
      ) : (
        <Copy color="muted">{t(`list.${state}`)}</Copy>
      )}
      {given.map((name) => (
        <CopyableField key={name} label={t(`access.${name}`)} value={secrets[name]} onCopy={copy} />
      ))}
      {given.length === 0 && <Copy color="muted">{t(why || 'access.none')}</Copy>}
      <Afterwards>
        {property?.housePhotoUrls.length > 0 && <HouseCarousel urls={property.housePhotoUrls} />}
      </Afterwards>
    </TitledSection>
  );
}
