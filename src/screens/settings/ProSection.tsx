import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { StoreButtons } from '../../components/StoreButtons';
import { tw } from '../../components/tw';
import { go } from '../../hooks/go';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { useHasPro, useProGate } from '../../hooks/usePro';

export function ProSection(): ReactElement {
  const { pro: text, books } = useStrings();
  const { pro } = useActions();
  const isPro = useHasPro();
  const withPro = useProGate();
  const otherBooks = useAppState(state => state.shelf.books.size - 1);
  return (
    <>
      {isPro ? (
        <Row icon="check-decagram-outline" color="done" title={text.active} />
      ) : (
        <Row
          chevron
          icon="star-outline"
          title={text.title}
          detail={text.terms}
          onPress={() => pro.showSheet(true)}
        />
      )}
      <Row
        chevron
        icon="book-multiple-outline"
        title={books.title}
        detail={!isPro && otherBooks > 0 ? books.lockedCount(otherBooks) : undefined}
        onPress={() => withPro(go.books)}
      />
      {!isPro && (
        <View style={tw`gap-2 bg-white px-4 py-3`}>
          <StoreButtons />
        </View>
      )}
    </>
  );
}
