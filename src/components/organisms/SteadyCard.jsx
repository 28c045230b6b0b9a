import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../core/theme';
import { ArrangementContext, NewTermsContext } from '../../hooks/view/useArrangement';
import useI18n from '../../hooks/view/useI18n';
import AppButton from '../atoms/AppButton';

/** Growth up to this many points fits in the gap between cards. */
const SLACK = 4;

/**
 * Keeps a card from changing under her finger. In a SteadyList it holds the height that it first had.
 * If it needs more room, or its `job` is offered on new terms, one button covers its own, and a tap
 * there shows it whole. It also makes room after a write of her own, which is its `delivery`.
 */
export default function SteadyCard({ job, delivery, children }) {
  const { t } = useI18n();
  const arrangement = useContext(ArrangementContext);
  const seq = delivery?.seq ?? 0;
  const [held, setHeld] = useState({ arrangement, seq, offerId: job?.offerId, round: 0 });
  const measureAgain = (minHeight) =>
    setHeld({ arrangement, seq, offerId: job?.offerId, round: held.round + 1, minHeight });
  const makeRoom = () => measureAgain(held.height);
  if (held.arrangement !== arrangement) measureAgain();
  else if (seq > held.seq) makeRoom();

  function onLayout({ nativeEvent: { layout } }) {
    // A browser measures a hidden screen's cards as empty.
    if (layout.width === 0) return;
    setHeld((was) => {
      const height = was.height ?? layout.height;
      return { ...was, height, minHeight: height, isCut: layout.height > height + SLACK };
    });
  }

  // A job that an older release cached has no offer id until it is fetched again.
  const isNewOffer = Boolean(held.offerId) && job?.offerId !== held.offerId;
  const hasNewTerms = isNewOffer && job?.status === 'pending';
  return (
    <View style={[{ height: held.height }, held.isCut && styles.cut]}>
      <View style={{ minHeight: held.minHeight }}>
        {/* A new view always reports its size, even if that has not changed. */}
        {arrangement && <View key={held.round} onLayout={onLayout} style={styles.gauge} />}
        <NewTermsContext value={hasNewTerms}>{children}</NewTermsContext>
      </View>
      {(hasNewTerms || held.isCut) && (
        <AppButton
          mode="outlined"
          color="warning"
          label={t(hasNewTerms ? 'steady.seeChange' : 'steady.seeMore')}
          onPress={makeRoom}
          style={styles.cover}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cut: { overflow: 'hidden', borderRadius: 10 },
  gauge: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  cover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: 66,
    borderRadius: 10,
    backgroundColor: colors.warningTint,
  },
});
