import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Band } from '../../components/Band';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { config } from '../../constants/config';
import { go } from '../../hooks/go';
import { useStrings } from '../../hooks/store';
import { BackupSection } from './BackupSection';
import { ProSection } from './ProSection';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen(): ReactElement {
  const strings = useStrings();
  return (
    <Screen title={strings.tabs.Settings} ground="page">
      <ScrollView>
        <Band label={strings.settings.backup} />
        <BackupSection />
        <Band label={strings.reminders.title} />
        <ReminderSection />
        <Band label={strings.pro.name} />
        <ProSection />
        <Band label={strings.settings.about} />
        <Row chevron icon="email-outline" title={strings.contact.title} onPress={go.contact} />
        <Row
          icon="information-outline"
          title={strings.appName}
          detail={strings.settings.version(config.version)}
        />
      </ScrollView>
    </Screen>
  );
}
