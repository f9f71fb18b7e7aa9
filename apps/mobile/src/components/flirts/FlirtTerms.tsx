import type { Card } from '@td/core/api/shapes';
import type { Quota } from '@td/core/rules/flirts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { t } from '../../i18n';
import { Text } from '../common/Text';
import { QuotaMeter } from './QuotaMeter';

function quotaText({ limit, remaining }: Quota): string {
  return limit === null || remaining === null
    ? t('flirts.sheet.unlimited')
    : t('flirts.sheet.left', { count: remaining, limit });
}

/** What a flirt costs and who will see what, said before it is sent. */
export function FlirtTerms({
  member,
  quota,
}: {
  member: Card;
  quota: Quota | undefined;
}): ReactNode {
  const name = member.displayName;
  return (
    <View style={styles.terms}>
      {quota && <QuotaMeter quota={quota} />}
      <Text preset="small" color="textSoft">
        {quota && <Text preset="label">{quotaText(quota)} </Text>}
        {t('flirts.sheet.whoSees', { name })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ terms: { gap: space.sm } });
