import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Overlay } from '../../components/Overlay';
import { SheetBody } from '../../components/Sheet';
import { StoreButtons } from '../../components/StoreButtons';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { useHasPro } from '../../hooks/usePro';

export function ProSheet(): ReactElement | null {
  const text = useStrings().pro;
  const { pro } = useActions();
  const { top } = useSafeAreaInsets();
  const open = useAppState(state => state.proSheetOpen);
  const isPro = useHasPro();
  const close = (): void => pro.showSheet(false);
  return !open || isPro ? null : (
    <Overlay label={text.title} onClose={close}>
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={tw`flex-1 bg-scrim`} />
      <BottomSheet
        enablePanDownToClose
        overDragResistanceFactor={0}
        topInset={top + 16}
        onClose={close}
        // The library's own parts are announced in English as sliders, and would hide the content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        style={tw`rounded-t-2xl bg-white`}
      >
        <BottomSheetScrollView>
          <SheetBody title={text.title} onClose={close}>
            <Txt>{text.terms}</Txt>
            {text.benefits.map(benefit => (
              <View key={benefit} style={tw`flex-row items-center gap-3`}>
                <Icon name="check-circle" color="done" />
                <Txt style={tw`flex-1`}>{benefit}</Txt>
              </View>
            ))}
            <StoreButtons selling />
          </SheetBody>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
