import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { confirmSignOut } from '../profile/confirmSignOut';

const STEPS = ['birthdate', 'about', 'finish'] as const;

interface Props {
  name: (typeof STEPS)[number];
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of each onboarding step: progress, a way out, and the step's question. */
export function Step({ name, onBack, footer, children }: Props): ReactNode {
  const step = STEPS.indexOf(name) + 1;
  const progress = t('profile.onboarding.step', { step, steps: STEPS.length });
  return (
    <Screen
      back={onBack}
      title={
        <View style={styles.progress}>
          <Text aria-hidden preset="label" color="cream">
            {progress}
          </Text>
          <ProgressBar label={progress} fraction={step / STEPS.length} />
        </View>
      }
      action={
        <Button
          compact
          look="link"
          label={t('profile.signOut.action')}
          onPress={() => void confirmSignOut()}
        />
      }
      footer={footer}
    >
      <View style={styles.question}>
        <Text role="heading" preset="title">
          {t(`profile.onboarding.${name}.title`)}
        </Text>
        <Text color="textSoft">{t(`profile.onboarding.${name}.body`)}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  question: { gap: space.xs, marginBottom: space.xs },
});
