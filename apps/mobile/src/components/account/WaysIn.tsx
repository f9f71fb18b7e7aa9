import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { usePlatformSignIn } from '../../hooks/usePlatformSignIn';
import { t } from '../../i18n';
import { PROVIDER } from '../../services/signIn/provider';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';

export function WaysIn(): ReactNode {
  const navigation = useNavigation();
  const signUp = (): void => navigation.navigate('SignUp');
  const platform = usePlatformSignIn(signUp);

  return (
    <View style={styles.ways}>
      <InlineError message={platform.error} />
      <Button
        look="light"
        icon={`logo-${PROVIDER}`}
        label={t(`account.welcome.${PROVIDER}`)}
        busy={platform.busy}
        onPress={platform.start}
      />
      <Button icon="mail" label={t('account.welcome.email')} onPress={signUp} />
      <Button
        look="link"
        label={t('account.welcome.haveAccount')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.md } });
