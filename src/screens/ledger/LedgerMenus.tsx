import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { MenuSheet } from '../../components/MenuSheet';
import type { Occasion } from '../../gifts/schemas';
import { go } from '../../hooks/go';
import { useActions, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { useHasPro, useProGate } from '../../hooks/usePro';

/** The header's two buttons: add to this ledger, and export it. */
export function LedgerMenus({ occasion }: { occasion: Occasion }): ReactElement {
  const strings = useStrings();
  const { exports } = useActions();
  const attempt = useAttempt();
  const openEntry = useOpenEntry();
  const withPro = useProGate();
  const value = !useHasPro() && <Badge tone="accent" label={strings.pro.name} />;
  const [menu, setMenu] = useState<'add' | 'more' | null>(null);
  const share = (format: 'csv' | 'pdf'): void =>
    withPro(() => attempt(() => exports[format](occasion), 'file'));
  return (
    <>
      <IconButton
        icon="plus"
        color="white"
        label={strings.ledger.add}
        onPress={() => setMenu('add')}
      />
      <IconButton
        icon="dots-vertical"
        color="white"
        label={strings.ledger.more}
        onPress={() => setMenu('more')}
      />
      {menu && (
        <MenuSheet
          title={strings.occasion(occasion)}
          onClose={() => setMenu(null)}
          items={
            menu === 'add'
              ? [
                  {
                    icon: 'playlist-plus',
                    title: strings.entry.titles.bulk,
                    onPress: () => openEntry('bulk', occasion),
                  },
                  {
                    icon: 'plus',
                    title: strings.record.newTitle,
                    onPress: () => go.newRecord(occasion, 'given'),
                  },
                ]
              : [
                  {
                    icon: 'file-delimited-outline',
                    title: strings.ledger.csv,
                    value,
                    onPress: () => share('csv'),
                  },
                  {
                    icon: 'printer-outline',
                    title: strings.ledger.pdf,
                    value,
                    onPress: () => share('pdf'),
                  },
                ]
          }
        />
      )}
    </>
  );
}
