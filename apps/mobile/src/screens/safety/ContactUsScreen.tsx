import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { CONTACT_TOPICS, type ContactTopic } from '@td/core/api/safety';
import { TEXT_LIMITS } from '@td/core/rules/text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { FormField } from '../../components/common/FormField';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { ChoiceField } from '../../components/safety/ChoiceField';
import { TOPIC_ICONS } from '../../components/safety/icons';
import { SentScreen } from '../../components/safety/SentScreen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useContactForm } from '../../hooks/useSafetyForms';
import { t } from '../../i18n';

const TOPICS = CONTACT_TOPICS.map((value) => ({
  value,
  icon: TOPIC_ICONS[value],
  title: t(`safety.topic.${value}`),
}));

export function ContactUsScreen({
  route,
}: StaticScreenProps<{ topic?: ContactTopic } | undefined>): ReactNode {
  const navigation = useNavigation();
  const { form, submit, busy, sent } = useContactForm(route.params?.topic);
  const { control, formState } = form;
  useLeaveGuard(Boolean(useWatch({ control, name: 'body' })) && !sent);

  if (sent) {
    return (
      <SentScreen
        title={t('safety.contact.sentTitle')}
        body={t('safety.contact.sentBody')}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return (
    <Screen
      back
      title={t('safety.contact.title')}
      footer={
        <>
          <InlineError message={(formState.errors.root ?? formState.errors.topic)?.message} />
          <Button icon="send" label={t('safety.contact.send')} busy={busy} onPress={submit} />
        </>
      }
    >
      <ChoiceField
        control={control}
        name="topic"
        label={t('safety.contact.topic')}
        choices={TOPICS}
      />
      <FormField
        control={control}
        name="body"
        multiline
        limit={TEXT_LIMITS.feedback.max}
        label={t('safety.contact.message')}
        hint={t('safety.contact.hint')}
      />
    </Screen>
  );
}
