import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { READING_SIZES, THEME_MODES } from '../../constants/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { settingsChanged } from '../../store/slices/settings';
import { spacing } from '../../theme';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();

  return (
    <Section title={t('settings.appearanceSection')}>
      <ListGroup>
        <OptionRow
          icon="contrast-outline"
          title={t('settings.theme')}
          options={THEME_MODES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.themeMode}
          onChange={(themeMode) => dispatch(settingsChanged({ themeMode }))}
        />
        <OptionRow
          icon="text-outline"
          title={t('settings.readingSize')}
          options={READING_SIZES.map((value) => ({
            value,
            label: t(`settings.readingSizes.${value}`),
          }))}
          value={settings.readingSize}
          staysOpen
          onChange={(readingSize) => dispatch(settingsChanged({ readingSize }))}
        >
          <Text variant="reading" style={styles.sample}>
            {t('settings.readingSample')}
          </Text>
        </OptionRow>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  sample: { marginHorizontal: spacing.sm },
});
