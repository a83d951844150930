import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Duty } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { useLocale } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTables, selectViewer } from '../../store/selectors';
import { createStyles, SPACING, tintColor, useIsLargeText } from '../../theme';
import { AssigneeWarning } from '../planning/AssigneeWarning';
import { WaitingBadge } from '../syncStatus/WaitingBadge';
import { getDutyAssigneeName, getDutyName } from './dutyTypes';

interface DutyRowProps {
  duty: Duty;
  /** When it is done. */
  subtitle: string;
  /** Absent for a viewer who cannot edit duties. */
  onAssign?: () => void;
}

export function DutyRow({ duty, subtitle, onAssign }: DutyRowProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const viewer = useAppSelector(selectViewer);
  const name = useAppSelector(state => getDutyAssigneeName(duty, selectTables(state), locale));
  const isOwn = duty.personId === viewer.id;
  const isOwnGroup = duty.groupId !== null && duty.groupId === viewer.groupId;
  const title = isOwn ? t('common.you') : name || t(onAssign ? 'duties.assign' : 'duties.open');
  const openColor = onAssign ? 'warning' : 'textMuted';
  const label = `${getDutyName(duty.type, t)}: ${title}`;

  return (
    <Row gap="none" style={(isOwn || isOwnGroup) && styles.highlighted}>
      <Stack fill>
        <ListRow
          aria-label={`${label}, ${subtitle}`}
          leading={
            !isLargeText && (
              <Avatar
                name={duty.personId ? name : undefined}
                icon={duty.groupId ? 'people' : onAssign ? 'add' : 'person-outline'}
              />
            )
          }
          title={title}
          titleColor={name ? (isOwn || isOwnGroup ? 'accent' : 'text') : openColor}
          subtitle={isOwnGroup ? `${subtitle} · ${t('duties.yourGroup')}` : subtitle}
          accessory={null}
          onPress={onAssign}
        >
          <Row wrap gap="xs">
            {onAssign && (
              <AssigneeWarning assignmentKey={duty.id} targetId={duty.id} personId={duty.personId} />
            )}
            <WaitingBadge recordId={duty.id} />
          </Row>
        </ListRow>
      </Stack>
      {onAssign && (
        <View style={styles.editButton}>
          <IconButton
            icon="create-outline"
            color="textMuted"
            label={`${t('common.edit')}: ${label}`}
            onPress={() => navigation.navigate('DutyForm', { weekStart: duty.weekStart, dutyId: duty.id })}
          />
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlighted: { backgroundColor: tintColor(colors.accent) },
  // It takes over the row's right padding, which leaves a narrow phone the width for two dates.
  editButton: { marginLeft: -SPACING.md },
}));
