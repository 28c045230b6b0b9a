import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppBar from '../../../components/atoms/AppBar';
import ConnectionBanner from '../../../components/organisms/ConnectionBanner';
import { placeToasts } from '../../../helpers/toast';
import useBanner from '../../../hooks/useBanner';
import { useMembership } from '../../../hooks/useCompanies';
import { ScreenArrangementContext, useScreenArrangement } from '../../../hooks/view/useArrangement';
import { layout } from '../../../styles';

function LiveBanner() {
  const navigation = useNavigation();
  return <ConnectionBanner {...useBanner()} onOpen={navigation.navigate} />;
}

function Arranged({ children }) {
  return (
    <ScreenArrangementContext value={useScreenArrangement()}>{children}</ScreenArrangementContext>
  );
}

/** Gives the app bar's `onLayout`, and keeps toasts just below the bar of the screen in front. */
function useToastPlace(navigation) {
  const barHeight = useRef();
  useFocusEffect(
    useCallback(() => {
      if (barHeight.current) placeToasts(barHeight.current);
    }, []),
  );
  return ({ nativeEvent }) => {
    // A browser gives a hidden screen no height.
    barHeight.current = nativeEvent.layout.height || barHeight.current;
    if (navigation.isFocused()) placeToasts(barHeight.current);
  };
}

/** Every signed-in screen: the app bar with its `action`, the banner, and room for the home bar. */
export default function ScreenLayout({ title, isTab, action, children }) {
  const navigation = useNavigation();
  const { companyName } = useMembership();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, !isTab && { paddingBottom: bottom }]}>
      <View onLayout={useToastPlace(navigation)}>
        <AppBar
          title={title}
          detail={isTab && companyName}
          action={action}
          onBack={isTab ? undefined : navigation.goBack}
        />
      </View>
      <LiveBanner />
      <Arranged>{children}</Arranged>
    </View>
  );
}
