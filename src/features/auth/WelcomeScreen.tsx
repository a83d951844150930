import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { SPACING, useTheme } from '../../theme';
import { useSession } from './session';

const LOGO_SIZE = 120;
const GLOW_SIZE = 320;

function GlowingLogo(): ReactElement {
  const { colors, isDark } = useTheme();
  const glowColor = isDark ? colors.primary : colors.sectionLiving;
  return (
    <View style={styles.logo}>
      <Svg width={GLOW_SIZE} height={GLOW_SIZE} style={styles.glow} aria-hidden>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset="0" stopColor={glowColor} stopOpacity={isDark ? 0.34 : 0.14} />
            <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="50%" r="50%" fill="url(#glow)" />
      </Svg>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { state, openDemo } = useSession();

  useEffect(() => {
    if (state.status === 'signedOut' && (state.reason || state.linkedCodes)) {
      navigation.navigate('SignIn', undefined, { pop: true });
    }
  }, [state, navigation]);

  return (
    <Screen isRoot canRefresh={false}>
      <Stack align="center" justify="center" gap="xs" style={styles.brand}>
        <GlowingLogo />
        <Text variant="brand" color="heading" role="heading">
          Lampstand
        </Text>
        <Text variant="title" color="textMuted" align="center" maxScale={1.2} style={styles.tagline}>
          {t('auth.welcome.tagline')}
        </Text>
      </Stack>
      <Button label={t('auth.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      <Button
        variant="outline"
        label={t('auth.create.title')}
        onPress={() => navigation.navigate('CreateCongregation')}
      />
      <Button variant="text" label={t('demo.open')} onPress={() => openDemo('elder')} />
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.welcome.independent')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, paddingVertical: SPACING.xxl },
  tagline: { maxWidth: 250 },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  glow: { position: 'absolute', top: (LOGO_SIZE - GLOW_SIZE) / 2, left: (LOGO_SIZE - GLOW_SIZE) / 2 },
});
