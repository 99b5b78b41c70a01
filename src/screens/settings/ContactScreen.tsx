import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { LeaveGuard } from '../../components/LeaveGuard';
import { ActionBar, Screen } from '../../components/Screen';
import { tw } from '../../components/tw';
import { Txt } from '../../components/Txt';
import { config } from '../../constants/config';
import { limits } from '../../constants/limits';
import { isBlank } from '../../gifts/names';
import { useServices, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { characterCount } from '../../utils/text';

export function ContactScreen(): ReactElement {
  const { contact, appName } = useStrings();
  const { mail } = useServices();
  const attempt = useAttempt();
  const [body, setBody] = useState('');
  const [handedOver, setHandedOver] = useState('');
  const [error, setError] = useState<string>();

  async function handOver(): Promise<void> {
    const tooLong = characterCount(body) > limits.contactMessage ? contact.tooLong : undefined;
    const problem = isBlank(body) ? contact.required : tooLong;
    setError(problem);
    if (!problem) {
      await mail.compose({
        to: config.supportAddress,
        subject: `${appName} ${config.version}`,
        body,
      });
      setHandedOver(body);
    }
  }

  return (
    <Screen back coversTabs title={contact.title}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-3 p-4`}>
        <Field multiline label={contact.message} error={error} onChangeText={setBody} />
        <Txt color="muted">{config.supportAddress ? contact.byMail : contact.byShare}</Txt>
      </ScrollView>
      <ActionBar>
        <Button label={contact.next} onPress={() => attempt(handOver, 'open')} style={tw`flex-1`} />
      </ActionBar>
      <LeaveGuard unsaved={!isBlank(body) && body !== handedOver} />
    </Screen>
  );
}
