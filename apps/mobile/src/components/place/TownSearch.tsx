import { MAX_TOWN_QUERY_LENGTH, TOWN_SUGGESTIONS, type Town } from '@td/core/api/places';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { useTownSuggestions } from '../../hooks/usePlace';
import { t } from '../../i18n';
import { regionText } from '../../i18n/profile';
import { failureText } from '../../services/api/failure';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { InlineError } from '../common/InlineError';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  onChoose: (town: Town) => void;
  autoFocus?: boolean;
  /** Above the suggestions, where the keyboard cannot hide it. */
  error?: string;
  /** Other choices, which give way to the suggestions. */
  children?: ReactNode;
}

function Note({ children }: { children: string }): ReactNode {
  return (
    <Text role="status" preset="small" color="textSoft" centered style={styles.note}>
      {children}
    </Text>
  );
}

export function TownSearch({ onChoose, autoFocus, error, children }: Props): ReactNode {
  const [text, setText] = useState('');
  const suggestions = useTownSuggestions(text);
  const towns = suggestions.data;

  function results(): ReactNode {
    if (suggestions.isPaused) return <Note>{t('common.offline.body')}</Note>;
    if (suggestions.isError) {
      return (
        <View style={styles.note}>
          <InlineError message={failureText(suggestions.error)} />
          <Button
            look="link"
            label={t('common.retry')}
            onPress={() => void suggestions.refetch()}
          />
        </View>
      );
    }
    if (suggestions.isLoading) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.cream}
          style={styles.note}
        />
      );
    }
    if (!towns)
      return (
        <>
          {children}
          <Note>{t('profile.place.privacy')}</Note>
        </>
      );
    if (towns.length === 0) return <Note>{t('profile.place.noTown')}</Note>;
    return towns.map((town) => (
      <Touchable
        key={town.id}
        aria-label={`${town.name}, ${regionText(town)}`}
        onPress={() => onChoose(town)}
        style={styles.town}
      >
        <Icon name="location-outline" color="textMuted" />
        <View style={styles.words}>
          <Text preset="strong">{town.name}</Text>
          <Text preset="small" color="textMuted">
            {regionText(town)}
          </Text>
        </View>
      </Touchable>
    ));
  }

  return (
    <View style={styles.search}>
      <Field
        label={t('profile.place.town')}
        placeholder={t('profile.place.townExample')}
        icon="search"
        value={text}
        onChangeText={setText}
        maxLength={MAX_TOWN_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType="search"
      />
      <InlineError message={error} />
      <View role="group" aria-label={t('profile.place.suggestions')} style={styles.results}>
        {results()}
      </View>
      <Text preset="caption" color="textMuted" centered>
        {t('profile.place.credit')}
      </Text>
    </View>
  );
}

const ROW_HEIGHT = sizes.control + space.xs;

const styles = StyleSheet.create({
  search: { gap: space.sm },
  // Room for every suggestion, so that the field does not jump while the member types.
  results: { minHeight: TOWN_SUGGESTIONS * ROW_HEIGHT },
  note: { padding: space.xl },
  town: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
});
