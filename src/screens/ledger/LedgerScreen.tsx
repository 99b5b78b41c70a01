import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { OccasionSheet } from '../../components/OccasionSheet';
import { Screen } from '../../components/Screen';
import { SelectorRow } from '../../components/SelectorRow';
import { useStrings } from '../../hooks/store';
import type { HomeRoutes } from '../../types/routes';
import { BannerSlot } from './BannerSlot';
import { LedgerMenus } from './LedgerMenus';
import { LedgerPages } from './LedgerPages';

export function LedgerScreen({
  route,
  navigation,
}: NativeStackScreenProps<HomeRoutes, 'Ledger'>): ReactElement {
  const strings = useStrings();
  const occasion = route.params;
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen back title={strings.ledger.title} tools={<LedgerMenus occasion={occasion} />}>
      <LedgerPages occasion={occasion}>
        <SelectorRow
          icon="gift-outline"
          name={strings.fields.category}
          value={strings.occasion(occasion)}
          onPress={() => setChoosing(true)}
        />
      </LedgerPages>
      <BannerSlot />
      {choosing && (
        <OccasionSheet
          value={occasion}
          onChange={navigation.setParams}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
