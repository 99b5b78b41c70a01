import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSpoken } from '../../components/Announcement';
import { Overlay } from '../../components/Overlay';
import { ProgressBar } from '../../components/ProgressBar';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { useAppState, useStrings } from '../../hooks/store';
import { ignore } from '../../utils/async';

function Bar({ label }: { label: string }): ReactElement {
  return (
    <ProgressBar label={label} fraction={useAppState(state => state.progress?.fraction ?? 1)} />
  );
}

export function ProgressOverlay(): ReactElement | null {
  const strings = useStrings();
  const label = useAppState(({ progress }) => (progress ? strings.progress[progress.task] : ''));
  useSpoken(label);
  return label === '' ? null : (
    <Overlay label={label} onClose={ignore}>
      <View style={tw`flex-1 items-center justify-center bg-scrim p-6`}>
        <View style={tw`w-full max-w-[360px] gap-3 rounded-2xl bg-white p-6`}>
          <Txt bold>{label}</Txt>
          <Bar label={label} />
        </View>
      </View>
    </Overlay>
  );
}
