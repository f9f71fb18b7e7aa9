import { useNavigation } from '@react-navigation/native';
import type { Card } from '@td/core/api/shapes';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../../constants/theme';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useOwnProfile } from '../../hooks/useMe';
import { t } from '../../i18n';
import { dismissMatch, useSwipes } from '../../store/swipes';
import { ChatButton } from '../chat/ChatButton';
import { Button } from '../common/Button';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Overlay } from '../common/Overlay';
import { Text } from '../common/Text';
import { FlirtButton } from '../flirts/FlirtButton';
import { MemberPhoto } from '../members/MemberPhoto';

/** Shows each new match in turn, over whichever screen the like came from. Mounted once. */
export function MatchOverlay(): ReactNode {
  const member = useSwipes(({ matches }) => matches[0]);
  return member && <Match key={member.id} member={member} />;
}

function Match({ member }: { member: Card }): ReactNode {
  const own = useOwnProfile();
  const { vip } = useEntitlement();
  const navigation = useNavigation();
  const dismiss = (): void => dismissMatch(member.id);

  // Opening the chat, or the browser's back button, leaves it behind.
  useEffect(
    () => navigation.addListener('state', () => dismissMatch(member.id)),
    [navigation, member.id],
  );

  return (
    <Overlay visible onClose={dismiss} label={t('discovery.match.title')} placement="centre">
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <View style={styles.pair}>
          <MemberPhoto
            photo={own.photos.find(({ status }) => status !== 'rejected') ?? null}
            name={own.displayName ?? ''}
            style={[styles.photo, styles.mine]}
          />
          <MemberPhoto
            photo={member.photo}
            name={member.displayName}
            style={[styles.photo, styles.theirs]}
          />
          <View style={styles.heart}>
            <Gradient name="brand" direction="diagonal" />
            <Icon name="heart" size="lg" color="onAccent" />
          </View>
        </View>
        <View style={styles.group}>
          <Text role="heading" preset="display" color="cream" centered>
            {t('discovery.match.title')}
          </Text>
          <Text color="textSoft" centered>
            {t('discovery.match.body', { name: member.displayName })}
          </Text>
        </View>
        <View style={styles.group}>
          {vip && <ChatButton member={member} look="wide" leads />}
          <FlirtButton member={member} look="wide" leads={!vip} />
          {!vip && <ChatButton member={member} look="wide" />}
          <Button look="link" label={t('discovery.match.dismiss')} onPress={dismiss} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderColor: colors.creamLine,
    backgroundColor: colors.page,
  },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.xxl, paddingBottom: space.md },
  pair: { flexDirection: 'row', justifyContent: 'center', paddingBottom: space.lg },
  photo: {
    width: '46%',
    aspectRatio: sizes.tileRatio,
    borderRadius: radius.xl,
    borderWidth: space.xxs,
    borderColor: colors.cream,
  },
  mine: { transform: [{ rotate: '-7deg' }] },
  theirs: { marginLeft: -space.sm, boxShadow: shadows.lifted, transform: [{ rotate: '7deg' }] },
  heart: {
    position: 'absolute',
    bottom: 0,
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  group: { gap: space.sm },
});
