import type { ReactElement } from 'react';

import { ENUM_VALUES } from '../../api/metadata';
import type { Profile, Right } from '../../api/types';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import type { IconName } from '../../components/Icon';
import { useLocale } from '../../i18n';
import { toggleItem } from '../../lib/collections';
import { useWorkspace } from '../../store/hooks';
import { useAsyncAction } from '../../store/useAsyncAction';
import { changeRights } from './mutations';

const RIGHT_ICONS: Record<Right, IconName> = {
  schedules: 'calendar-outline',
  duties: 'mic-outline',
  shifts: 'walk-outline',
  territories: 'map-outline',
  reports: 'stats-chart-outline',
  people: 'people-outline',
  notices: 'megaphone-outline',
};

/** A switch moves once the server has accepted the change. */
export function RightsCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useLocale();
  const { engine } = useWorkspace();
  const { runAction } = useAsyncAction();

  function toggleRight(right: Right): void {
    const payload = { personId: profile.id, rights: toggleItem(profile.rights, right) };
    void runAction(() => engine.submitOnline(changeRights, payload));
  }

  return (
    <RowCard>
      {ENUM_VALUES.Right.map(right => (
        <SwitchRow
          key={right}
          icon={RIGHT_ICONS[right]}
          title={t(`admin.rights.${right}`)}
          isChecked={profile.rights.includes(right)}
          onChange={() => toggleRight(right)}
        />
      ))}
    </RowCard>
  );
}
