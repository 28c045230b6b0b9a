import { ACCESS_FIELDS } from '../../../../rules/properties';
import AppButton from '../../../components/atoms/AppButton';
import AppText from '../../../components/atoms/AppText';
import TitledSection from '../../../components/atoms/TitledSection';
import CopyableField from '../../../components/molecules/CopyableField';
import PropertyMap from '../../../components/molecules/PropertyMap';
import StatusLine from '../../../components/molecules/StatusLine';
import HouseCarousel from '../../../components/organisms/HouseCarousel';
import useAccess from '../../../hooks/useAccess';
import useI18n from '../../../hooks/view/useI18n';

export default function AccessSection({ job }) {
  const { t } = useI18n();
  const { property, state, secrets, outdated, why, showWay, copy } = useAccess(job);
  const given = ACCESS_FIELDS.filter((name) => secrets?.[name]);
  return (
    <TitledSection title={t('access.title')} icon="access">
      {property ? (
        <>
          <AppText selectable>{property.address}</AppText>
          <PropertyMap lat={property.lat} lng={property.lng} />
          <AppButton
            mode="outlined"
            icon="directions"
            label={t('access.directions')}
            onPress={showWay}
          />
        </>
      ) : (
        <AppText color="muted">{t(`list.${state}`)}</AppText>
      )}
      {outdated && <StatusLine text={t('access.outdated')} detail={t('access.outdatedDetail')} />}
      {given.map((name) => (
        <CopyableField key={name} label={t(`access.${name}`)} value={secrets[name]} onCopy={copy} />
      ))}
      {given.length === 0 && <AppText color="muted">{t(why || 'access.none')}</AppText>}
      {property?.housePhotoUrls.length > 0 && <HouseCarousel urls={property.housePhotoUrls} />}
    </TitledSection>
  );
}
