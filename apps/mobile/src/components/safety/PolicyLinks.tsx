import { pagesApi, type PageName } from '@td/core/api/pages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { t } from '../../i18n';
import { openPage } from '../../services/pages';
import { showFailure } from '../../store/toast';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const PAGES = Object.keys(pagesApi) as PageName[];

export function PolicyLinks(): ReactNode {
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => void openPage(pagesApi[page].path).catch(showFailure)}
          style={styles.link}
        >
          <Text preset="caption" color="textSoft" style={styles.label}>
            {t(`safety.pages.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  link: { minHeight: sizes.target, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
