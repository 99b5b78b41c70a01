import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { tw } from './tw';
import { Txt } from './Txt';

/** Has the phone's screen reader say `text` whenever it changes. */
export function useSpoken(text: string): void {
  useEffect(() => {
    if (text !== '') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

interface Props {
  text: string;
  /** `unseen` is for what sighted users can already tell from the screen. */
  tone: 'news' | 'problem' | 'unseen';
}

export function Announcement({ text, tone }: Props): ReactElement {
  useSpoken(text);
  return (
    <Txt
      role={tone === 'problem' ? 'alert' : 'status'}
      size="small"
      color={tone === 'problem' ? 'danger' : 'navy'}
      style={tone === 'unseen' ? tw`absolute h-px w-px overflow-hidden opacity-0` : tw`pt-0.5`}
    >
      {text}
    </Txt>
  );
}
