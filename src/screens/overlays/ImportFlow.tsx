import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '../../components/Sheet';
import { StoreButtons } from '../../components/StoreButtons';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { showToast } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';
import { flawText, reportLines } from './importText';

/** An import's preview, report or refusal, over whatever screen is open when the file arrives. */
export function ImportFlow(): ReactElement | null {
  const text = useStrings().importing;
  const { imports } = useActions();
  const attempt = useAttempt();
  const importing = useAppState(state => state.importing);

  useEffect(() => {
    if (!importing || importing.step === 'preview') {
      return;
    }
    if (importing.step === 'report') {
      const { report } = importing;
      showToast(
        'success',
        text.collections.records + text.tally(report.records),
        reportLines(report, text, text.tally),
      );
    } else if (importing.step === 'refused') {
      showToast('error', text.refused, [flawText(importing.flaw, text), text.unchanged]);
    } else {
      showToast('error', text.unopened, [text.unopenedBody]);
    }
    imports.close();
  }, [importing, imports, text]);

  if (importing?.step !== 'preview') {
    return null;
  }
  const { report } = importing;
  return (
    <ConfirmSheet
      title={text.previewTitle}
      body={text.previewNote}
      confirmLabel={text.confirm}
      onConfirm={() => attempt(imports.confirm)}
      onClose={imports.close}
    >
      <View style={tw`rounded-lg bg-band p-3`}>
        <Txt bold>{text.collections.records + text.previewTally(report.records)}</Txt>
        <Txt size="small">{reportLines(report, text, text.previewTally).join('\n')}</Txt>
      </View>
      {report.merging && (
        <View style={tw`gap-2 rounded-lg bg-ticked p-3`}>
          <Txt>{text.merging(report.merging.books, report.merging.into)}</Txt>
          <StoreButtons />
        </View>
      )}
    </ConfirmSheet>
  );
}
