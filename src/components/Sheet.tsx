import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../hooks/store';
import { useSpoken } from './Announcement';
import { Button, IconButton } from './Button';
import { Overlay } from './Overlay';
import { COLUMN, tw } from './tw';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function SheetBody({ title, onClose, children }: SheetProps): ReactElement {
  const strings = useStrings();
  const margin = { paddingBottom: useSafeAreaInsets().bottom + 16 };
  useSpoken(title);
  return (
    <View style={[tw`gap-3 px-4 pt-2 ${COLUMN}`, margin]}>
      <View style={tw`-mr-2.5 flex-row items-start`}>
        <Txt role="heading" size="heading" bold style={tw`flex-1 pt-2`}>
          {title}
        </Txt>
        <IconButton icon="close" label={strings.buttons.close} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  const clearance = { minHeight: useSafeAreaInsets().top + 16 };
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-scrim`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={props.onClose}
          style={[tw`grow`, clearance]}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          style={tw`grow-0 rounded-t-2xl bg-white ${COLUMN}`}
        >
          <SheetBody {...props} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmProps extends Omit<SheetProps, 'children'> {
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): unknown;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmProps): ReactElement {
  const strings = useStrings();
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Txt>{props.body}</Txt>
      {props.children}
      <Button
        label={props.confirmLabel}
        look={props.destructive ? 'danger' : 'primary'}
        onPress={props.onConfirm}
      />
      <Button
        label={props.cancelLabel ?? strings.buttons.cancel}
        look="outline"
        onPress={props.onClose}
      />
    </Sheet>
  );
}
