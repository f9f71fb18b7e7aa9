import { createStaticNavigation, DarkTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { colors } from '../constants/theme';
import { t } from '../i18n';
import { RootStack } from './RootStack';
import { HOMES, useStage } from './stages';

const Container = createStaticNavigation(RootStack);

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

// A browser keeps titles in its history, so no screen or member is ever named there.
const TITLE = { formatter: () => t('common.appName') };

export function Navigation(): ReactNode {
  const stage = useStage();
  return (
    <Container
      // A new stage starts afresh, with nothing of the last one to go back to.
      key={stage}
      theme={THEME}
      documentTitle={TITLE}
      linking={{ prefixes: [], config: { path: 'app', initialRouteName: HOMES[stage] } }}
    />
  );
}
