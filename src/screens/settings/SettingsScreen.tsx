import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { FC } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { useReminderBanner } from '../../hooks/useReminderBanner';
import { AboutSection } from './components/AboutSection';
import { DangerSection } from './components/DangerSection';
import { DataSection } from './components/DataSection';
import { PreferencesSection } from './components/PreferencesSection';
import { RemindersSection } from './components/RemindersSection';
import { StatusSection } from './components/StatusSection';

export const SettingsScreen: FC = () => {
  const reminderBanner = useReminderBanner();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollContent scrollRef={scrollRef}>
        <TabHeader title="Settings" summary="Reminders, checks and your data" />
        {reminderBanner}
        <RemindersSection />
        <StatusSection />
        <DataSection />
        <PreferencesSection />
        <AboutSection />
        <DangerSection />
      </ScrollContent>
    </Screen>
  );
};
