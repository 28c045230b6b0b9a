import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import useI18n from '../../hooks/view/useI18n';
import AppText from '../atoms/AppText';
import CountBadge from '../atoms/CountBadge';
import Icon from '../atoms/Icon';
import Touchable from '../atoms/Touchable';

// VoiceOver says nothing for the role of a tab.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** `tab` is a row of the table of tabs, and `onPress` gets its name. */
function TabButton({ tab, selected, unanswered, onPress }) {
  const { t, withUnanswered } = useI18n();
  const title = t(`tabs.${tab.key}`);
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable
      repeatable
      role={ROLE}
      aria-selected={selected}
      aria-label={withUnanswered(title, unanswered)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => onPress(tab.name)}
      style={styles.tab}
    >
      <View style={[styles.icon, selected && styles.selected]}>
        <Icon name={tab.key} size={20} color={color} />
        <CountBadge count={unanswered} />
      </View>
      <AppText
        variant={selected ? 'smallStrong' : 'small'}
        color={color}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export default memo(TabButton);

const styles = StyleSheet.create({
  // Each tab is as wide as its label needs, so five fit a narrow phone in Portuguese.
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', paddingTop: 4 },
  icon: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  selected: { backgroundColor: colors.primaryTint },
  label: { marginTop: 2, marginHorizontal: 1, fontSize: 12 },
});
