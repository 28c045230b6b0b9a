import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppBar from '../../../components/atoms/AppBar';
import ConnectionBanner from '../../../components/organisms/ConnectionBanner';
import { useMembership } from '../../../hooks/useCompanies';
import { useBanner } from '../../../hooks/useOutbox';
import { layout } from '../../../styles';

function LiveBanner() {
  const navigation = useNavigation();
  return <ConnectionBanner {...useBanner()} onPress={() => navigation.navigate('Outbox')} />;
}

/** Every signed-in screen: the app bar, the connection banner, and room for the home bar. */
export default function ScreenLayout({ title, isTab, children }) {
  const navigation = useNavigation();
  const { companyName } = useMembership();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, !isTab && { paddingBottom: bottom }]}>
      <AppBar
        title={title}
        detail={isTab && companyName}
        onBack={isTab ? undefined : navigation.goBack}
      />
      <LiveBanner />
      {children}
    </View>
  );
}
