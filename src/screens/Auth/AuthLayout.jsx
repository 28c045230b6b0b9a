import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import appIcon from '../../../assets/icon.png';
import AppText from '../../components/atoms/AppText';
import PageScrollView from '../../components/atoms/PageScrollView';
import { colors } from '../../core/theme';
import { layout } from '../../styles';

/** The centred page that comes before a company is open: logo, heading, then its own content. */
export default function AuthLayout({ heading, children }) {
  return (
    <SafeAreaView style={styles.page}>
      <PageScrollView style={styles.content}>
        <Image source={appIcon} alt="" accessibilityLabel="" style={styles.logo} />
        <AppText variant="heading" role="heading" style={layout.centredText}>
          {heading}
        </AppText>
        {children}
      </PageScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  content: { justifyContent: 'center', maxWidth: 420, padding: 20, gap: 16 },
  logo: { alignSelf: 'center', width: 96, height: 96, borderRadius: 22 },
});
