import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { tw } from './tw';
import { BODY_LINE_HEIGHT, Txt } from './Txt';

/** From this scale up, layouts give words more of the screen. */
export const LARGE_TEXT = 1.4;

const TextScaleContext = createContext(1);

/** How many times its ordinary size body text is drawn. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/** Measures a line of text: Android scales each size differently from its nominal font scale. */
export function TextScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const [scale, setScale] = useState(() => PixelRatio.getFontScale());
  return (
    <TextScaleContext value={scale}>
      <Txt
        aria-hidden
        style={tw`absolute opacity-0`}
        onLayout={({ nativeEvent }) =>
          setScale(Math.round((nativeEvent.layout.height / BODY_LINE_HEIGHT) * 10) / 10)
        }
      >
        {'\u00a0'}
      </Txt>
      {children}
    </TextScaleContext>
  );
}
