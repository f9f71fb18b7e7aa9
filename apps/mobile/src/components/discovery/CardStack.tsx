import type { Card } from '@td/core/api/shapes';
import type { Decision } from '@td/core/rules/likes';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { motion, space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { useSwipe, useUndo } from '../../hooks/useSwipe';
import { t } from '../../i18n';
import { spokenMember } from '../../i18n/members';
import { announce } from '../common/announce';
import { IconButton } from '../common/IconButton';
import { SwipeCard } from './SwipeCard';

const CARDS_DRAWN = 3;

interface Props {
  /** The top one first. */
  cards: Card[];
  /** Shown in their place when there are none. */
  children: ReactNode;
}

/** The cards and their buttons. The next card takes over at once, while the last is still flying. */
export function CardStack({ cards, children }: Props): ReactNode {
  const swipe = useSwipe();
  const undo = useUndo();
  const openProfile = useOpenProfile();
  const online = useIsOnline();
  const [flying, setFlying] = useState<{ member: Card; leaving: Decision }[]>([]);
  const [top] = cards;

  useEffect(() => {
    if (flying.length === 0) return;
    const landing = setTimeout(() => setFlying([]), motion.calmMs);
    return () => clearTimeout(landing);
  }, [flying]);

  const spoken = top && spokenMember(top);
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);

  const decide = (decision: Decision): void => {
    if (!top || !online) return;
    setFlying([
      { member: top, leaving: decision },
      ...flying.filter(({ member }) => member.id !== top.id),
    ]);
    void swipe(top, decision);
  };

  const resting = cards.slice(0, CARDS_DRAWN).map((member, depth) => ({ member, depth }));
  const gone = flying.filter(({ member }) => !cards.some(({ id }) => id === member.id));
  const backToFront = [...resting.reverse(), ...gone.map((card) => ({ ...card, depth: 0 }))];
  const cannotDecide = !top || !online;

  return (
    <View style={styles.stack}>
      <View aria-live="polite" style={styles.cards}>
        {!top && children}
        {backToFront.map((card) => (
          <SwipeCard key={card.member.id} {...card} onDecide={decide} />
        ))}
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-undo"
          label={t('discovery.swipe.undo')}
          disabled={!online}
          onPress={undo}
        />
        <IconButton
          large
          look="neutral"
          icon="close"
          label={t('discovery.swipe.pass')}
          disabled={cannotDecide}
          onPress={() => decide('pass')}
        />
        <IconButton
          large
          look="primary"
          icon="heart"
          label={t('discovery.swipe.like')}
          disabled={cannotDecide}
          onPress={() => decide('like')}
        />
        <IconButton
          icon="information"
          label={t('discovery.swipe.viewProfile')}
          disabled={!top}
          onPress={top && (() => openProfile(top))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: space.lg, padding: space.lg },
  cards: { flex: 1, zIndex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.lg },
});
