import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type Locale, useLocale } from '../../i18n';
import { joinDetails, preventLineBreaks } from '../../lib/text';
import { useAppSelector, useTable } from '../../store/hooks';
import { selectViewerId } from '../../store/selectors';
import type { Tables } from '../../sync/tables';
import { createStyles, SPACING, tintColor, useIsLargeText } from '../../theme';
import { getPersonName } from '../people/selectors';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { countFreeSpots, isParticipant, isSignedUp, type Shift } from './shiftRules';
import { formatSlotTimes } from './shiftText';
import { SignupButton } from './SignupButton';
import { SignupError } from './SignupError';
import { useSignupStatus } from './useSignupActions';

/** Above these, a row counts the people instead of naming them, and leaves the free spots out. */
const MAX_NAME_COUNT = 3;
const MAX_SHOWN_SPOT_COUNT = 5;

function describePeople(shift: Shift, people: Tables['people'], viewerId: string, locale: Locale): string {
  const { t } = locale;
  const { slot, signups } = shift;
  const otherNames = signups
    .filter(({ personId }) => personId !== viewerId)
    .map(({ personId }) => getPersonName(people, personId, locale));
  const names = isSignedUp(shift, viewerId) ? [t('common.you'), ...otherNames] : otherNames;
  const conductorName = getPersonName(people, slot.conductorId, locale);
  const countText = isSignedUp(shift, viewerId)
    ? t('shifts.viewerAndOthers', { count: otherNames.length })
    : t('shifts.signupCount', { count: names.length });
  return joinDetails([
    slot.conductorId === viewerId
      ? t('shifts.ledByViewer')
      : conductorName && t('shifts.ledBy', { name: conductorName }),
    names.length > MAX_NAME_COUNT ? countText : names.join(', '),
  ]);
}

export function ShiftRow({ shift }: { shift: Shift }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const viewerId = useAppSelector(selectViewerId);
  const status = useSignupStatus(shift);
  const { slot } = shift;
  const people = describePeople(shift, useTable('people'), viewerId, locale);
  const count = countFreeSpots(shift);
  const showsSpots = status !== 'started' && count > 0 && (count <= MAX_SHOWN_SPOT_COUNT || !people);
  const subtitle = joinDetails([people, showsSpots && preventLineBreaks(t('shifts.spotsLeft', { count }))]);

  return (
    <View style={[!isLargeText && styles.inline, isParticipant(shift, viewerId) && styles.highlighted]}>
      <Touchable
        style={[styles.text, !isLargeText && styles.inlineText]}
        onPress={() => navigation.navigate('Shift', { slotId: slot.id })}
      >
        <Row gap="sm" wrap>
          <Text variant="secondary" color="textMuted">
            {formatSlotTimes(slot)}
          </Text>
          <WaitingBadge recordId={slot.id} />
        </Row>
        <Text variant="bodyStrong">{slot.location}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        <SignupError slotId={slot.id} />
      </Touchable>
      <View style={isLargeText ? styles.stackedAction : styles.action}>
        {status === 'withdrawalClosed' && <Badge icon="checkmark" label={t('shifts.signedUp')} />}
        {status === 'started' && <Badge color="textMuted" label={t('shifts.closed')} />}
        <SignupButton shift={shift} isCompact />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  inline: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: tintColor(colors.accent) },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
  inlineText: { flex: 1, paddingRight: SPACING.sm },
  action: { maxWidth: '45%', paddingRight: 14 },
  stackedAction: { alignItems: 'flex-start', paddingHorizontal: 14, paddingBottom: 10 },
}));
