import { memo, type ReactElement } from 'react';
import { Band } from '../../components/Band';
import { Row } from '../../components/Row';
import { Txt } from '../../components/Txt';
import type { IndexRow } from '../../gifts/ledgerIndex';
import type { Ledger } from '../../gifts/ledgers';
import type { Offer } from '../../gifts/offers';
import { go } from '../../hooks/go';
import { useStrings } from '../../hooks/store';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { joinParts } from '../../utils/text';
import { yen } from '../../utils/yen';

const LedgerRow = memo(function LedgerRowView({ ledger }: { ledger: Ledger }): ReactElement {
  const strings = useStrings();
  const received = ledger.records.length - ledger.givenCount;
  const receivedText =
    ledger.givenCount === 0 ? strings.home.allReceived : strings.home.someReceived(received);
  const detail = joinParts([
    strings.count.records(ledger.records.length),
    received > 0 && receivedText,
  ]);
  return (
    <Row
      label={[strings.occasion(ledger), detail, yen(ledger.total)].join(', ')}
      title={strings.categories[ledger.category]}
      detail={detail}
      value={<Txt bold>{yen(ledger.total)}</Txt>}
      onPress={() => go.ledger(ledger)}
    />
  );
});

function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const strings = useStrings();
  const openEntry = useOpenEntry();
  const detail = strings.home.offer(offer.count);
  return (
    <Row
      chevron
      color="navy"
      label={`${detail}, ${strings.occasion(offer)}`}
      title={strings.categories[offer.category]}
      detail={detail}
      onPress={() => openEntry('copy', offer)}
    />
  );
}

function YearBand({ year }: { year: number }): ReactElement {
  return <Band label={useStrings().year(year)} />;
}

export function renderIndexRow({ item }: { item: IndexRow }): ReactElement {
  switch (item.kind) {
    case 'year':
      return <YearBand year={item.year} />;
    case 'ledger':
      return <LedgerRow ledger={item.ledger} />;
    case 'offer':
      return <OfferRow offer={item.offer} />;
  }
}
