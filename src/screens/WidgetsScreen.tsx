import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../components/common/Banner';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { WidgetInstructions } from '../components/widgets/WidgetInstructions';
import { WidgetPreview } from '../components/widgets/WidgetPreview';
import { useWidgetEntry } from '../hooks/useWidgetEntry';
import { useUpdateWidgetsMutation, WIDGET_UPDATE_OPTIONS } from '../store/api/widgets';

export function WidgetsScreen(): ReactNode {
  const { t } = useTranslation();
  const entry = useWidgetEntry();
  const [updateWidgets, { isError }] = useUpdateWidgetsMutation(WIDGET_UPDATE_OPTIONS);
  // The second preview shows that the sky follows the time of day.
  const otherSkyPhase = entry.skyPhase === 'day' ? 'dusk' : 'day';

  return (
    <Screen>
      <ScreenHeader title={t('widgets.title')} />
      <ScrollContent>
        {isError && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t('widgets.updateFailed')}
            action={{ label: t('common.tryAgain'), onPress: updateWidgets }}
          />
        )}
        <Section title={t('widgets.small')}>
          <View style={styles.previews}>
            <WidgetPreview size="small" entry={entry} />
            <WidgetPreview size="small" entry={{ ...entry, skyPhase: otherSkyPhase }} />
          </View>
        </Section>
        <Section title={t('widgets.medium')}>
          <View style={styles.previews}>
            <WidgetPreview size="medium" entry={entry} />
          </View>
        </Section>
        <Section title={t('widgets.instructionsTitle')}>
          <WidgetInstructions />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', justifyContent: 'center', gap: 22 },
});
