import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Offer } from '../gifts/offers';
import { useStrings } from '../hooks/store';
import { useOpenEntry } from '../hooks/useOpenEntry';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { tw } from './tw';
import { Txt } from './Txt';

/** "Start from last year's N people", with how many of them are done. */
export function OfferBlock({
  offer,
  style,
}: {
  offer: Offer;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { home } = useStrings();
  const openEntry = useOpenEntry();
  const done = offer.count - offer.remaining.size;
  const line = done === offer.count ? home.allDone : home.progress(done, offer.count);
  return (
    <View style={[tw`gap-1.5`, style]}>
      <ProgressBar label={line} fraction={done / offer.count} />
      <Txt size="small" color="muted" style={tw`pb-1.5`}>
        {line}
      </Txt>
      <Button
        label={home.offer(offer.count)}
        disabled={done === offer.count}
        onPress={() => openEntry('copy', offer)}
      />
    </View>
  );
}
