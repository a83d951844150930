import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/confirm';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useLocale } from '../../i18n';
import { getFullName } from '../../lib/names';
import { useAppSelector } from '../../store/hooks';
import { selectCongregation } from '../../store/selectors';
import { ExportSheet } from '../printing/ExportSheet';
import { buildCodeCardsDocument, CARDS_PER_PAGE } from './codeCardsDocument';
import { selectSortedGroups, selectSortedPeople } from './selectors';
import { formatPersonalCode } from './signInLink';

/** Codes that were just issued, by group, so that each overseer gets one stack of cards. */
export function IssuedCodes({ codes }: { codes: Record<string, string> }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const people = useAppSelector(state => selectSortedPeople(state, locale));
  const groups = useAppSelector(state => selectSortedGroups(state, locale));
  const congregationCode = useAppSelector(selectCongregation).code;
  const [isExportOpen, setIsExportOpen] = useState(false);
  const sections = [...groups, { id: null, name: t('people.noGroup') }].map(group => ({
    label: group.name,
    items: people
      .filter(person => person.id in codes && person.groupId === group.id)
      .map(person => ({ person, personalCode: codes[person.id] })),
  }));
  const cards = sections.flatMap(section => section.items);

  usePreventRemove(true, async ({ data }) => {
    const question = {
      title: t('people.cards.leave.title'),
      message: t('people.cards.leave.message'),
      confirmLabel: t('people.cards.leave.confirm'),
    };
    if (await confirm(question)) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen
      title={t('people.cards.title')}
      subtitle={`${t('people.code.congregation')}: ${congregationCode}`}
      hasList
      footer={
        <Button icon="print-outline" label={t('people.cards.print')} onPress={() => setIsExportOpen(true)} />
      }
    >
      <VirtualList
        header={<Banner icon="eye-off-outline" message={t('people.cards.shownOnce')} />}
        sections={sections}
        getKey={card => card.person.id}
        renderItem={({ person, personalCode }) => (
          <ListRow
            title={getFullName(person)}
            trailing={
              <Text variant="button" selectable>
                {formatPersonalCode(personalCode)}
              </Text>
            }
          />
        )}
        emptyState={<Text color="textMuted">{t('common.noMatches')}</Text>}
      />
      {isExportOpen && (
        <ExportSheet
          title={t('people.cards.title')}
          summary={t('people.cards.count', { count: cards.length })}
          details={t('people.cards.perPage', { number: CARDS_PER_PAGE })}
          action="print"
          buildDocument={context => buildCodeCardsDocument(context, cards)}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
