import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AssetRow } from '@/components/assets/AssetRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { findAssetSummary } from '@/db/assets/asset-summaries';
import type { CodeLookup, CodeMatch } from '@/db/scan/look-up-code';
import { LIMITS } from '@/domain/limits';
import { isCodeTooLong, parseLocationLabel } from '@/domain/scan/match-code';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

type LookupResultProps = {
  /** A lookup with no match or several. */
  readonly lookup: CodeLookup;
  readonly onSelect: (match: CodeMatch) => void;
  readonly onRegister: () => void;
  readonly onLink: () => void;
  readonly onDismiss: () => void;
};

type MatchRowProps = { readonly match: CodeMatch; readonly onPress: () => void };

function MatchRow({ match: { kind, row }, onPress }: MatchRowProps): ReactElement | null {
  const { t } = useTranslation('scan');
  const { data: asset } = useDatabaseQuery(
    ['matchedAsset', row.id],
    (reader) => findAssetSummary(reader, row.id),
    { isEnabled: kind === 'asset' },
  );

  if (kind !== 'stock_item') return asset ? <AssetRow asset={asset} onPress={onPress} /> : null;
  return (
    <ListRow
      title={row.name}
      code={row.code}
      subtitle={t('result.stockItem')}
      leading={<IconTile icon="cube-outline" size="large" />}
      onPress={onPress}
    />
  );
}

/** Offers the choice among several matches, or the near matches, registration and linking of an unknown code. */
export function LookupResult({
  lookup,
  onSelect,
  onRegister,
  onLink,
  onDismiss,
}: LookupResultProps): ReactElement {
  const { t } = useTranslation('scan');
  const { code, matches, nearMatches } = lookup;
  const isUnknown = matches.length === 0;
  const listedMatches = isUnknown ? nearMatches : matches;

  function renderUnknownCodeActions(): ReactElement {
    if (parseLocationLabel(code) !== null) return <Banner tone="warning" message={t('result.unknownRoom')} />;
    if (isCodeTooLong(code)) {
      return <Banner tone="warning" message={t('result.tooLong', { limit: LIMITS.codeLength })} />;
    }
    return (
      <>
        <Button icon="add" label={t('result.register')} onPress={onRegister} />
        <Button variant="secondary" icon="link" label={t('link.action')} onPress={onLink} />
      </>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t(isUnknown ? 'result.unknown' : 'result.chooseMatch')}
          </Text>
          <Text isMono tone="secondary" selectable numberOfLines={3}>
            {code}
          </Text>
        </View>
        <IconButton variant="plain" icon="close-circle" label={t('result.dismiss')} onPress={onDismiss} />
      </View>
      {nearMatches.length > 0 && <SectionHeader size="small" title={t('result.nearMatches')} />}
      {listedMatches.length > 0 && (
        <ListGroup>
          {listedMatches.map((match) => (
            <MatchRow key={match.row.id} match={match} onPress={() => onSelect(match)} />
          ))}
        </ListGroup>
      )}
      {isUnknown && renderUnknownCodeActions()}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  titles: { flex: 1 },
});
