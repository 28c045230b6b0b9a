import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppBar from '../../../components/atoms/AppBar';
import ConnectionBanner from '../../../components/organisms/ConnectionBanner';
import useBanner from '../../../hooks/useBanner';
import { useMembership } from '../../../hooks/useCompanies';
import { layout } from '../../../styles';

function LiveBanner() {
  const navigation = useNavigation();
  return <ConnectionBanner {...useBanner()} onOpen={navigation.navigate} />;
}

/** Every signed-in screen: the app bar with its `action`, the banner, and room for the home bar. */
export default function ScreenLayout({ title, isTab, action, children }) {
  const navigation = useNavigation();
  const { companyName } = useMembership();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, !isTab && { paddingBottom: bottom }]}>
      <AppBar
        title={title}
        detail={isTab && companyName}
        action={action}
        onBack={isTab ? undefined : navigation.goBack}
      />
      <LiveBanner />
      {children}
    </View>
  );
}
