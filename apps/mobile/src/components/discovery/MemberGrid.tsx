import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import type { Card } from '@td/core/api/shapes';
import { useEntitlement } from '../../hooks/useEntitlement';
import type { Paged } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { bandPhrase } from '../../i18n/members';
import { Divider } from '../common/Gradient';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';
import { MemberTile, MemberTileSkeleton } from '../members/MemberTile';
import { AdTile } from './AdTile';
import { gridItems, type GridItem } from './gridItems';
import type { SearchControls } from './useSearchSheets';
import { WidenOffer } from './WidenOffer';

const keyOf = ({ key }: GridItem): string => key;
const kindOf = ({ kind }: GridItem): string => kind;
const isHeading = ({ kind }: GridItem): boolean => kind === 'band';

function renderItem(item: GridItem): ReactNode {
  if (item.kind === 'member') return <MemberTile member={item.member} />;
  if (item.kind === 'ad') return <AdTile ad={item.ad} />;
  return (
    <View style={styles.heading}>
      <Text role="heading" preset="label" color="cream">
        {bandPhrase(item.band)}
      </Text>
      <Divider style={styles.rule} />
    </View>
  );
}

export function MemberGrid({
  members,
  controls,
}: {
  members: Paged<Card>;
  controls: SearchControls;
}): ReactNode {
  const withAds = !useEntitlement().vip;
  const items = useMemo(() => gridItems(members.items, { withAds }), [members.items, withAds]);

  return (
    <PagedList
      list={{ ...members, items, keyOf }}
      columns={2}
      kindOf={kindOf}
      isWide={isHeading}
      renderItem={renderItem}
      skeleton={<MemberTileSkeleton />}
      empty={
        <WidenOffer
          icon="telescope-outline"
          title={t('discovery.widen.nobody')}
          controls={controls}
        />
      }
      end={<WidenOffer title={t('discovery.widen.endOfList')} controls={controls} />}
      bottomSpace={sizes.control}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.xs },
  rule: { flex: 1 },
});
