import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme';
import type { AgendaItem } from './agenda';
import type { Section } from './partTypes';

export const SECTION_STYLES: Record<Section, { icon: IconName; color: ColorName }> = {
  opening: { icon: 'chatbubble', color: 'textMuted' },
  treasures: { icon: 'diamond', color: 'sectionTreasures' },
  ministry: { icon: 'leaf', color: 'sectionMinistry' },
  living: { icon: 'people', color: 'sectionLiving' },
  publicTalk: { icon: 'mic', color: 'accent' },
  watchtower: { icon: 'book', color: 'success' },
};

export const SONG_STYLE = { icon: 'musical-notes', color: 'textMuted' } as const;

/** Groups consecutive items, so that a part that was moved into another section stays in its order. */
export function groupBySection(items: AgendaItem[]): AgendaItem[][] {
  const groups: AgendaItem[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group?.[0].section === item.section) {
      group.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}
