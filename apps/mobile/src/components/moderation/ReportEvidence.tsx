import type { ReportDetail } from '@td/core/api/moderation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { t } from '../../i18n';
import { joinFacts } from '../../i18n/members';
import { personName } from '../../i18n/people';
import { dateAndTimeText } from '../../i18n/time';
import { GlassCard } from '../common/GlassCard';
import { Text } from '../common/Text';
import { PhotoReview } from './PhotoReview';
import { Section } from './Section';

export function ReportEvidence({ report }: { report: ReportDetail }): ReactNode {
  const { about, pronouns, identityLabel, messages } = report.evidence;
  const profileText = [joinFacts(identityLabel, pronouns), about].filter(Boolean).join('\n');

  return (
    <>
      <Section title={t('moderation.report.messages')}>
        {messages.length === 0 && <Nothing text={t('moderation.report.noMessages')} />}
        {messages.map(({ from, body, createdAt }, index) => (
          <View key={index} style={[styles.bubble, styles[from]]}>
            <Text preset="caption" color="textSoft">
              {joinFacts(personName(report[from]), dateAndTimeText(createdAt))}
            </Text>
            <Text>{body}</Text>
          </View>
        ))}
      </Section>
      <Section title={t('moderation.report.profile')}>
        {profileText === '' ? (
          <Nothing text={t('moderation.report.noProfileText')} />
        ) : (
          <GlassCard>
            <Text>{profileText}</Text>
          </GlassCard>
        )}
      </Section>
      {report.photos.length > 0 && (
        <Section title={t('moderation.report.photos')}>
          <View style={styles.photos}>
            {report.photos.map((photo) => (
              <PhotoReview
                key={photo.key}
                photo={photo}
                owner={report.reported}
                style={styles.photo}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

function Nothing({ text }: { text: string }): ReactNode {
  return (
    <Text preset="small" color="textMuted">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  reported: { alignSelf: 'flex-start', backgroundColor: colors.raised },
  reporter: { alignSelf: 'flex-end', backgroundColor: colors.tealWash },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  photo: { width: '48%' },
});
