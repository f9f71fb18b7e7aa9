import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WaysIn } from '../../components/account/WaysIn';
import { WelcomeArt } from '../../components/account/WelcomeArt';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PolicyLinks } from '../../components/safety/PolicyLinks';
import { space } from '../../constants/theme';
import { t } from '../../i18n';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen>
      <WelcomeArt />
      <View style={styles.words}>
        <Text role="heading" preset="display" color="cream" centered>
          {t('account.welcome.title')}
        </Text>
        <Text centered>{t('account.welcome.body')}</Text>
        <Text preset="small" color="textMuted" centered>
          {t('account.welcome.promise')}
        </Text>
      </View>
      <View>
        <WaysIn />
        <PolicyLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { gap: space.sm, marginBottom: space.sm } });
