import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { useStrings } from '../../hooks/store';

export function YourDataScreen(): ReactElement {
  const { yourData } = useStrings();
  return (
    <Screen back title={yourData.title}>
      <ScrollView tabIndex={0} contentContainerStyle={tw`gap-5 p-4`}>
        {yourData.sections.map(({ title, body }) => (
          <View key={title} style={tw`gap-1`}>
            <Txt role="heading" size="heading" bold color="navy">
              {title}
            </Txt>
            {body.split('\n').map(paragraph => (
              <Txt key={paragraph}>{paragraph}</Txt>
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
