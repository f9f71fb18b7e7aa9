import { useNavigation } from '@react-navigation/native';
import type { Partner } from '@td/core/api/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useIsPartnerTyping } from '../../hooks/useTyping';
import { t } from '../../i18n';
import { partnerName } from '../../i18n/chat';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PartnerAvatar } from './PartnerAvatar';

const MAX_TITLE_SCALE = 1.5;

interface Props {
  conversationId: string;
  member: Partner;
}

export function ConversationTitle({ conversationId, member }: Props): ReactNode {
  const navigation = useNavigation();
  const isTyping = useIsPartnerTyping(conversationId);
  const name = partnerName(member);
  const presence = member.online ? t('common.member.online') : undefined;
  const status = isTyping ? t('chat.conversation.typing') : presence;

  const content = (
    <>
      <PartnerAvatar member={member} ringed />
      <View style={styles.words}>
        <Text preset="strong" numberOfLines={2} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {name}
        </Text>
        {status !== undefined && (
          <Text preset="small" color="cream" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {status}
          </Text>
        )}
      </View>
    </>
  );
  if (member.status !== 'visible') return <View style={styles.title}>{content}</View>;
  return (
    <Touchable
      aria-label={[name, status, t('chat.conversation.viewProfile')].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Profile', { memberId: member.id })}
      style={styles.title}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
