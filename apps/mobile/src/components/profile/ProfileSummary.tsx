import { ageOn, utcDate } from '@td/core/rules/age';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOwnProfile } from '../../hooks/useMe';
import { usePhotos } from '../../hooks/usePhotos';
import { t } from '../../i18n';
import { identityText, joinFacts, nameAndAge } from '../../i18n/members';
import { serverNow } from '../../services/api/clock';
import { Button } from '../common/Button';
import { GlassCard } from '../common/GlassCard';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Avatar } from '../members/Avatar';

export function ProfileSummary({ onEdit }: { onEdit: () => void }): ReactNode {
  const profile = useOwnProfile();
  const [photo = null] = usePhotos().photos;
  const { genderIdentity, identityLabel, pronouns } = profile;
  const displayName = profile.displayName ?? '';
  const age = ageOn(profile.birthdate, utcDate(serverNow()));

  return (
    <GlassCard style={styles.card}>
      <View style={styles.member}>
        <Avatar ringed size="lg" member={{ displayName, photo }} />
        <View style={styles.words}>
          <Text role="heading" preset="heading">
            {nameAndAge({ displayName, age })}
          </Text>
          <Text preset="small" color="textSoft">
            {joinFacts(genderIdentity && identityText({ genderIdentity, identityLabel }), pronouns)}
          </Text>
          {photo?.status === 'pending' && <Tag label={t('profile.me.photoPending')} />}
        </View>
      </View>
      <Button
        compact
        look="secondary"
        icon="create-outline"
        label={t('profile.me.edit')}
        onPress={onEdit}
      />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  member: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
