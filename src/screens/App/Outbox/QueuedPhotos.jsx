import { View } from 'react-native';
import AppText from '../../../components/atoms/AppText';
import StripedCard from '../../../components/atoms/StripedCard';
import { subjectName } from '../../../helpers/wording';
import useI18n from '../../../hooks/view/useI18n';
import PhotoList from '../shared/PhotoList';

/** The waiting photos of one record, under what they are of. */
export default function QueuedPhotos({ group }) {
  const i18n = useI18n();
  return (
    <StripedCard status="pending">
      <View>
        <AppText variant="strong">{i18n.t(`outbox.photosOf.${group.parentType}`)}</AppText>
        <AppText variant="small">{subjectName(group, i18n)}</AppText>
      </View>
      <PhotoList photos={group.photos} />
    </StripedCard>
  );
}
