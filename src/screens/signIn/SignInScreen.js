import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import { Chip } from '../../components/choices';
import { Column, Row } from '../../components/layout';
import { getDevice } from '../../device/currentDevice';
import { LANGUAGE_NAMES } from '../../i18n';
import { setLanguage } from '../../session/preferences';
import { colors, radii, spacing } from '../../theme';
import { BrandMark, ContainerStacks } from './artwork';
import { CodeStep, PhoneStep } from './steps';

/** The height that the brand, the headline and the form need; the artwork takes what is left. */
const CONTENT_HEIGHT = 560;

export function SignInScreen() {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { SignInAccessory } = getDevice();
  const [{ phone, sentAt }, setRequest] = useState({ phone: '', sentAt: null });
  const otherLanguage = i18n.language === 'en' ? 'hi' : 'en';
  const recordRequest = (number) => setRequest({ phone: number, sentAt: Date.now() });

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Row>
            <BrandMark />
            <Text variant="figure" color="inverse">
              {t('common.appName')}
            </Text>
          </Row>
          <ContainerStacks height={Math.min(240, Math.max(90, height - insets.top - CONTENT_HEIGHT))} />
          <Column gap="xs">
            <Text variant="display" color="inverse">
              {t('signIn.headline')}
            </Text>
            <Text color="inverseSecondary">{t('signIn.tagline')}</Text>
          </Column>
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}>
          <Row>
            <Text role="heading" variant="figure" isFlexible>
              {t(sentAt ? 'signIn.codeTitle' : 'signIn.title')}
            </Text>
            <Chip
              icon="language"
              label={LANGUAGE_NAMES[otherLanguage]}
              onPress={() => setLanguage(otherLanguage)}
            />
          </Row>
          {sentAt ? (
            <CodeStep
              key={sentAt}
              phone={phone}
              sentAt={sentAt}
              onResent={recordRequest}
              onBack={() => setRequest({ phone, sentAt: null })}
            />
          ) : (
            <PhoneStep phone={phone} onSent={recordRequest} />
          )}
          {SignInAccessory && <SignInAccessory phone={phone} sentAt={sentAt} />}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ink },
  content: { flexGrow: 1 },
  hero: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
