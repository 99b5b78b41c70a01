import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OfferBlock } from '../../components/OfferBlock';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { offerFor } from '../../gifts/offers';
import type { CardSeason } from '../../gifts/seasons';
import { go } from '../../hooks/go';
import { useBook, useStrings } from '../../hooks/store';
import { useOpenEntry } from '../../hooks/useOpenEntry';

export function SeasonCard({ season }: { season: CardSeason }): ReactElement {
  const strings = useStrings();
  const openEntry = useOpenEntry();
  const book = useBook();
  const offer = useMemo(() => offerFor(book, book.bookId, season), [book, season]);
  return (
    <View style={tw`mx-4 mt-3 gap-2 rounded-lg border border-edge bg-white p-4`}>
      <View style={tw`flex-row items-center gap-3 pb-1`}>
        <View style={tw`h-12 w-12 items-center justify-center rounded-full bg-gold`}>
          <Icon name="gift-outline" size={26} />
        </View>
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-1`}>
            <Txt role="heading" size="title" bold style={tw`shrink`}>
              {strings.occasion(season)}
            </Txt>
            {season.inForce ? (
              <Badge tone="accent" label={strings.home.inSeason} />
            ) : (
              <Badge tone="info" label={strings.home.nextSeason} />
            )}
          </View>
          <Txt size="small" color="muted">
            {strings.home.seasons[season.category]}
          </Txt>
        </View>
      </View>
      {offer && <OfferBlock offer={offer} />}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          look="outline"
          icon="playlist-plus"
          label={strings.entry.titles.bulk}
          onPress={() => openEntry('bulk', season, { anyDraft: true })}
          style={tw`grow px-2`}
        />
        <Button
          look="outline"
          icon="plus"
          label={strings.record.newTitle}
          onPress={() => go.newRecord(season, 'given')}
          style={tw`grow px-2`}
        />
      </View>
    </View>
  );
}
