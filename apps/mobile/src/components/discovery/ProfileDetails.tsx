import type { MemberProfile } from '@td/core/api/discovery';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { interestTexts } from '../../i18n/members';
import { GlassCard } from '../common/GlassCard';
import { Skeleton } from '../common/Skeleton';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <GlassCard style={styles.section}>
      <Text role="heading" preset="strong" color="cream">
        {title}
      </Text>
      {children}
    </GlassCard>
  );
}

/** What a card does not carry, and so arrives a moment after the rest of the profile. */
export function ProfileDetails({ profile }: { profile: MemberProfile | undefined }): ReactNode {
  if (!profile) return <Skeleton style={styles.skeleton} />;
  return (
    <>
      {profile.about !== '' && (
        <Section title={t('discovery.profile.about')}>
          <Text selectable>{profile.about}</Text>
        </Section>
      )}
      <Section title={t('discovery.profile.lookingFor')}>
        <View style={styles.tags}>
          {interestTexts(profile.interestedIn).map((interest) => (
            <Tag key={interest} label={interest} tone="teal" />
          ))}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, borderRadius: radius.xl },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  skeleton: { height: sizes.textArea, borderRadius: radius.xl },
});
